import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../../components/adjustable';
import { SectionLabel, Text } from '../../../components/Text';
import type { AudioChannel } from '../../../domain/audio/audio-schema';
import { useDragGesture } from '../../../hooks/use-drag-gesture';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { KNOB_PARAMETERS, type KnobName } from './knob-parameters';
import { KnobDial } from './KnobDial';

/** The points of vertical drag from one end of a knob to the other. */
const TRAVEL = 240;

interface KnobProps {
  channel: AudioChannel;
  name: KnobName;
  /** The small knob of a strip, which has no name or value of its own. */
  isCompact?: boolean;
  /** Called with each change. */
  onAdjust?(): void;
}

/** Turns by dragging up and down. */
export function Knob({ channel, name, isCompact = false, onAdjust }: KnobProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { mixer } = useRuntime().services;
  const { limit, stepsPerUnit, resetsOnDoubleTap, formatValue } = KNOB_PARAMETERS[name];
  const { index, [name]: value } = channel;
  const disabled = channel.inputRef === null;
  const control = t(`mixer.knobs.${name}`);

  function setValue(nextValue: number): void {
    const stepCount = Math.round(clamp(nextValue, -limit, limit) * stepsPerUnit) || 0;
    mixer.updateChannel(index, { [name]: stepCount / stepsPerUnit });
    onAdjust?.();
  }

  const [drag, isTouched] = useDragGesture({
    isVertical: true,
    disabled,
    position: (value / limit + 1) / 2,
    travel: TRAVEL,
    onMove: (position) => setValue((2 * position - 1) * limit),
  });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(resetsOnDoubleTap && !disabled)
    .numberOfTaps(2)
    .onStart(() => setValue(0));

  return (
    <GestureDetector gesture={Gesture.Race(drag, doubleTap)} touchAction="pan-x">
      <View
        aria-label={isCompact ? t('mixer.stripKnob', { index, control }) : control}
        aria-valuetext={formatValue(value)}
        aria-disabled={disabled}
        accessibilityHint={disabled ? t('mixer.needsInput') : undefined}
        {...getAdjustableProps(
          (direction) => !disabled && setValue(value + direction / stepsPerUnit),
        )}
        style={tw('items-center justify-center', isCompact ? 'h-11' : 'flex-1 gap-1.5')}
      >
        {!isCompact && <SectionLabel>{control}</SectionLabel>}
        <KnobDial
          deflection={value / limit}
          diameter={isCompact ? 34 : 50}
          color={name === 'pan' ? 'key' : 'accent'}
          isTouched={isTouched}
        />
        {!isCompact && <Text font="mono">{formatValue(value)}</Text>}
      </View>
    </GestureDetector>
  );
}

export function KnobRow({ channel }: Pick<KnobProps, 'channel'>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row', channel.inputRef === null && 'opacity-40')}>
      {(Object.keys(KNOB_PARAMETERS) as KnobName[]).map((name) => (
        <Knob key={name} channel={channel} name={name} />
      ))}
    </View>
  );
}
