import { useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useControlLock } from '../components/lock/lock-context';
import { createId } from '../utils/create-id';

const ALONG_AXIS_OFFSETS: [number, number] = [-3, 3];
/** A drag across the axis belongs to the scroll view around the control. */
const ACROSS_AXIS_OFFSETS: [number, number] = [-10, 10];

interface DragOptions {
  isVertical: boolean;
  disabled?: boolean;
  /** The control's position, from 0 to 1. */
  position: number;
  /** The points that a finger travels from position 0 to 1. */
  travel: number;
  /** `position` can be outside 0 to 1. `gestureId` is the same for all steps of one drag. */
  onMove(position: number, gestureId: string): void;
}

/**
 * Returns a gesture that moves a control from its position, up or to the right, and whether a
 * finger is on it. Each control has its own gesture, so several move at once.
 */
export function useDragGesture(options: DragOptions): [PanGesture, boolean] {
  const { isVertical, disabled, position, travel, onMove } = options;
  const { isLocked } = useControlLock();
  const [isTouched, setIsTouched] = useState(false);
  const start = useRef({ position, coordinate: 0, gestureId: '' });
  const getCoordinate = (event: { absoluteX: number; absoluteY: number }): number =>
    isVertical ? -event.absoluteY : event.absoluteX;

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled && !isLocked)
    // A second finger on the same control would make the gesture's coordinates jump.
    .maxPointers(1)
    .onBegin((event) => {
      start.current.coordinate = getCoordinate(event);
      setIsTouched(true);
    })
    .onStart(() => Object.assign(start.current, { position, gestureId: createId() }))
    .onUpdate((event) => {
      const distance = getCoordinate(event) - start.current.coordinate;
      onMove(start.current.position + distance / travel, start.current.gestureId);
    })
    .onFinalize(() => setIsTouched(false));

  return [
    isVertical
      ? gesture.activeOffsetY(ALONG_AXIS_OFFSETS).failOffsetX(ACROSS_AXIS_OFFSETS)
      : gesture.activeOffsetX(ALONG_AXIS_OFFSETS).failOffsetY(ACROSS_AXIS_OFFSETS),
    isTouched,
  ];
}
