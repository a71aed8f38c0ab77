import type { ClassValue } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../../components/adjustable';
import { Gradient } from '../../../components/Gradient';
import { useControlLock } from '../../../components/lock/lock-context';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';

const HANDLE_LENGTH = 48;
const TRACK_PADDING = 4;
/** A finger that rests on the handle must not start a transition. */
const MIN_DRAG_DISTANCE = 3;
const ACCESSIBILITY_STEP = 0.25;
const TICK_INDICES = Array.from({ length: 13 }, (_, index) => index);

interface TBarProps {
  isVertical: boolean;
  /** Sets the thickness and the background. */
  classes?: ClassValue;
}

function Track({ isVertical }: TBarProps): ReactElement {
  const { tw } = useTheme();
  if (!isVertical) {
    return <View style={tw('absolute inset-x-5 top-1/2 -mt-[3px] h-1.5 rounded-full bg-border')} />;
  }
  return (
    <View style={tw('absolute inset-x-0 inset-y-7 items-center justify-between')}>
      {TICK_INDICES.map((index) => (
        <View key={index} style={tw('w-3/4 flex-row justify-between opacity-30')}>
          <View style={tw('h-px bg-muted', index % 6 === 0 ? 'w-1/4' : 'w-1/8')} />
          <View style={tw('h-px bg-muted', index % 6 === 0 ? 'w-1/4' : 'w-1/8')} />
        </View>
      ))}
      <View style={tw('absolute -inset-y-1 w-2 rounded-full bg-border')} />
    </View>
  );
}

/** Moves by dragging, never by jumping to a touch. Each completed move reverses its direction. */
export function TBar({ isVertical, classes }: TBarProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { dimClass } = useControlLock();
  const { switcher } = useRuntime().stores;
  const position = useAppStore('switcher', (state) => state.tBarPosition);
  const isReversed = useAppStore('switcher', (state) => state.isTBarReversed);
  const [size, onLayout] = useMeasuredSize();
  const travel = Math.max(
    1,
    (isVertical ? size.height : size.width) - HANDLE_LENGTH - 2 * TRACK_PADDING,
  );
  const dragStart = useRef({ position, isReversed, coordinate: 0, wasAutoRunning: false });

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => {
      const { tBarPosition, isTBarReversed } = switcher.getState();
      dragStart.current = {
        position: tBarPosition,
        isReversed: isTBarReversed,
        coordinate: isVertical ? absoluteY : absoluteX,
        wasAutoRunning: false,
      };
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { transition, isTBarReversed, moveTBar } = switcher.getState();
      const start = dragStart.current;
      start.wasAutoRunning ||= Boolean(transition?.durationMs);
      // Once the move has completed, or AUTO has taken over, the rest of the drag is ignored.
      if (isTBarReversed === start.isReversed && !start.wasAutoRunning) {
        const distance = (isVertical ? absoluteY : absoluteX) - start.coordinate;
        moveTBar(start.position + (isTBarReversed ? -distance : distance) / travel);
      }
    });

  const offset = (isReversed ? 1 - position : position) * travel;
  const handleStyle = isVertical
    ? { height: HANDLE_LENGTH, transform: [{ translateY: offset }] }
    : { width: HANDLE_LENGTH, transform: [{ translateX: offset }] };

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={t('switcher.tBar')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(position * 100)}
        {...getAdjustableProps((direction) =>
          switcher.getState().moveTBar(position + direction * ACCESSIBILITY_STEP),
        )}
        onLayout={onLayout}
        style={[
          tw('rounded-[14px]', !isVertical && 'flex-row', dimClass, classes),
          { padding: TRACK_PADDING },
        ]}
      >
        <Track isVertical={isVertical} />
        <View
          style={[tw('items-center justify-center overflow-hidden rounded-video'), handleStyle]}
        >
          <Gradient colors={[colors.key, colors['key-shade']]} angleDegrees={180} />
          <View
            style={tw(
              'rounded-full',
              isVertical ? 'h-1 w-3/5' : 'h-6 w-1',
              position > 0 ? 'bg-program' : 'bg-accent-fill',
            )}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
