import { useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useControlLock } from '../lock/lock-context';

const ALONG_AXIS_OFFSETS: [number, number] = [-3, 3];
/** A drag across the axis belongs to the scroll view around the control. */
const ACROSS_AXIS_OFFSETS: [number, number] = [-10, 10];

interface DragOptions {
  isVertical: boolean;
  disabled: boolean;
  /** The control's position, from 0 to 1. */
  position: number;
  /** The points that a finger travels from position 0 to 1. */
  travel: number;
  /** `position` can lie outside 0 to 1. */
  onMove(position: number): void;
}

/**
 * Returns a gesture that moves a control from where it stands, up or to the right, and whether a
 * finger is on it. Each control has its own gesture, so several move at once.
 */
export function useDragGesture(options: DragOptions): [PanGesture, boolean] {
  const { isVertical, disabled, position, travel, onMove } = options;
  const { isLocked } = useControlLock();
  const [isTouched, setIsTouched] = useState(false);
  const start = useRef({ position, coordinate: 0 });
  const getCoordinate = (event: { absoluteX: number; absoluteY: number }): number =>
    isVertical ? -event.absoluteY : event.absoluteX;

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled && !isLocked)
    .onBegin((event) => {
      start.current = { position, coordinate: getCoordinate(event) };
      setIsTouched(true);
    })
    .onUpdate((event) =>
      onMove(start.current.position + (getCoordinate(event) - start.current.coordinate) / travel),
    )
    .onFinalize(() => setIsTouched(false));

  return [
    isVertical
      ? gesture.activeOffsetY(ALONG_AXIS_OFFSETS).failOffsetX(ACROSS_AXIS_OFFSETS)
      : gesture.activeOffsetX(ALONG_AXIS_OFFSETS).failOffsetY(ACROSS_AXIS_OFFSETS),
    isTouched,
  ];
}
