import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { formatDecibels } from '../../domain/audio/decibels';
import { getFaderLevel, getFaderPosition, stepFaderLevel } from '../../domain/audio/fader-taper';
import { useDragGesture } from '../../hooks/use-drag-gesture';
import { useMeasuredSize } from '../../hooks/use-measured-size';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { getAdjustableProps } from '../adjustable';
import { FaderMarks } from './FaderMarks';

const CAP_LENGTHS = { vertical: 40, horizontal: 24 };

interface FaderProps {
  /** Whose fader it is, such as "Channel 1". */
  owner: string;
  /** Null is minus infinity. */
  levelDb: number | null;
  onChange(levelDb: number | null): void;
  isVertical?: boolean;
  capColor?: ColorName;
  disabledReason?: string;
  /** Labels the marks of a vertical fader. */
  hasScale?: boolean;
  /** Drawn along the track. */
  meter?: ReactNode;
}

/** Moves by dragging anywhere on it, and never jumps to a touch. */
export function Fader({
  owner,
  levelDb,
  onChange,
  isVertical = true,
  capColor = 'key',
  disabledReason,
  hasScale = false,
  meter,
}: FaderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const capLength = CAP_LENGTHS[isVertical ? 'vertical' : 'horizontal'];
  const travel = Math.max(1, (isVertical ? size.height : size.width) - capLength);
  const disabled = disabledReason !== undefined;
  const position = getFaderPosition(levelDb);
  const [gesture, isTouched] = useDragGesture({
    isVertical,
    disabled,
    position,
    travel,
    onMove: (nextPosition) => onChange(getFaderLevel(nextPosition)),
  });

  const capStyle = isVertical
    ? { bottom: 0, width: 28, height: capLength, transform: [{ translateY: -position * travel }] }
    : { left: 0, width: capLength, height: 28, transform: [{ translateX: position * travel }] };

  return (
    <GestureDetector gesture={gesture} touchAction={isVertical ? 'pan-x' : 'pan-y'}>
      <View
        aria-label={t('mixer.fader', { owner })}
        aria-valuetext={t('mixer.decibels', { level: formatDecibels(levelDb) })}
        aria-disabled={disabled}
        accessibilityHint={disabledReason}
        {...getAdjustableProps(
          (direction) => !disabled && onChange(stepFaderLevel(levelDb, direction)),
        )}
        onLayout={onLayout}
        style={tw(
          'flex-1 justify-center',
          isVertical ? 'flex-row gap-1' : 'h-11 gap-0.5',
          hasScale && Boolean(meter) && 'pl-5',
        )}
      >
        <View style={tw(isVertical ? 'w-7 items-center' : 'h-7 justify-center')}>
          <FaderMarks
            isVertical={isVertical}
            hasLabels={hasScale}
            startOffset={capLength / 2}
            travel={travel}
          />
          <View style={tw('rounded-full bg-inset', isVertical ? 'w-1 flex-1' : 'h-1')} />
          <View
            style={[
              tw('absolute items-center justify-center rounded-badge border-2', `bg-${capColor}`),
              tw(isTouched ? 'border-accent' : `border-${capColor}`),
              capStyle,
            ]}
          >
            <View style={tw('rounded-full bg-on-key', isVertical ? 'h-0.5 w-4.5' : 'h-4 w-0.5')} />
          </View>
        </View>
        {meter}
      </View>
    </GestureDetector>
  );
}
