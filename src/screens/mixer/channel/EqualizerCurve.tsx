import type { ClassValue } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import type { AudioChannel } from '../../../domain/audio/audio-schema';
import { buildEqualizer, getEqualizerResponseDb } from '../../../domain/audio/equalizer';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useTheme } from '../../../theme/theme';

/** The frequency axis is logarithmic, from 20 Hz to 20 kHz. */
const MIN_FREQUENCY_HZ = 20;
const DECADE_COUNT = 3;
const RANGE_DB = 15;
const SEGMENT_COUNT = 48;
const GRID_LINES = [
  { frequencyHz: 100, label: '100' },
  { frequencyHz: 1000, label: '1k' },
  { frequencyHz: 10_000, label: '10k' },
].map(({ frequencyHz, label }) => ({
  label,
  fraction: Math.log10(frequencyHz / MIN_FREQUENCY_HZ) / DECADE_COUNT,
}));

interface EqualizerCurveProps {
  channel: AudioChannel;
  /** The thumbnail of a strip: the line alone. */
  isCompact?: boolean;
  classes?: ClassValue;
}

/** Draws the response of the filters that the engine runs. */
export function EqualizerCurve({
  channel: { eqLow, eqMid, eqHigh },
  isCompact = false,
  classes,
}: EqualizerCurveProps): ReactElement {
  const { tw, colors } = useTheme();
  const [{ width, height }, onLayout] = useMeasuredSize();
  const curve = useMemo(() => {
    const equalizer = buildEqualizer({ low: eqLow, mid: eqMid, high: eqHigh });
    const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, pointIndex) => {
      const fraction = pointIndex / SEGMENT_COUNT;
      const frequencyHz = MIN_FREQUENCY_HZ * 10 ** (fraction * DECADE_COUNT);
      const y = ((1 - getEqualizerResponseDb(equalizer, frequencyHz) / RANGE_DB) * height) / 2;
      return `${(fraction * width).toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M${points.join('L')}`;
  }, [eqLow, eqMid, eqHigh, width, height]);
  const grid = GRID_LINES.map(({ fraction }) => `M${fraction * width} 0V${height}`).join('');

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={tw('overflow-hidden bg-inset', isCompact ? 'rounded-badge' : 'rounded-video', classes)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {!isCompact && (
          <>
            <Path d={`${grid}M0 ${height / 2}H${width}`} stroke={colors.border} />
            <Path d={`${curve}V${height}H0Z`} fill={colors.accent} fillOpacity={0.14} />
          </>
        )}
        <Path d={curve} fill="none" stroke={colors.accent} strokeWidth={isCompact ? 1.5 : 2} />
      </Svg>
      {!isCompact &&
        GRID_LINES.map(({ fraction, label }) => (
          <Text
            key={label}
            font="mono"
            allowFontScaling={false}
            classes="absolute bottom-1 text-xs text-muted"
            style={{ right: (1 - fraction) * width + 4 }}
          >
            {label}
          </Text>
        ))}
    </View>
  );
}
