import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { getAdjustableProps } from '../../../components/adjustable';
import { Text } from '../../../components/Text';
import { WHEEL_TICK_COUNT, type WheelTurn } from '../../../domain/switcher/wheel-motion';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { useWheelGesture } from './use-wheel-gesture';
import { TICK_PATHS, WHEEL_VIEW_BOX } from './wheel-geometry';

/** The share of the diameter that text may take, and a monospaced character's width in ems. */
const TEXT_WIDTH_FRACTION = 0.7;
const CHARACTER_WIDTH = 0.6;

export const DialDiameterContext = createContext(0);

interface WheelDialProps {
  /** What turning does, for screen readers. */
  label: string;
  value: string;
  /** A second, smaller line. */
  detail?: string;
  /** The share of the ticks that are lit, from 0 to 1. */
  fraction: number;
  /** Marks the dial red, because turning it changes Program. */
  isOnAir?: boolean;
  onTurn(turn: WheelTurn): void;
  /** Called when the finger lifts, or when the dial goes away under it. */
  onRelease?(): void;
}

/** The turning centre of the control wheel, with its readout. */
export function WheelDial({
  label,
  value,
  detail,
  fraction,
  isOnAir = false,
  onTurn,
  onRelease,
}: WheelDialProps): ReactElement {
  const { tw, colors } = useTheme();
  const diameter = useContext(DialDiameterContext);
  const [gesture, isTouched] = useWheelGesture({ radius: diameter / 2, onTurn, onRelease });
  const litTickCount = Math.round(clamp(fraction, 0, 1) * WHEEL_TICK_COUNT);
  const idleBorder = isTouched ? 'border-accent' : 'border-border';

  function fitText(text: string, maxFontSize: number): { fontSize: number; lineHeight: number } {
    const fittingSize = (diameter * TEXT_WIDTH_FRACTION) / (text.length * CHARACTER_WIDTH);
    const fontSize = clamp(Math.floor(fittingSize), 9, maxFontSize);
    return { fontSize, lineHeight: fontSize + 4 };
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={label}
        aria-valuetext={value}
        {...getAdjustableProps((stepCount) => {
          onTurn({ stepCount, degreesPerSecond: 0 });
          onRelease?.();
        })}
        style={[
          tw('items-center justify-center rounded-full border bg-inset'),
          tw(isOnAir ? 'border-program' : idleBorder),
          { width: diameter, height: diameter },
        ]}
      >
        <Svg viewBox={WHEEL_VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={TICK_PATHS.slice(litTickCount).join('')}
            stroke={colors.muted}
            strokeOpacity={0.35}
            strokeWidth={2.6}
            strokeLinecap="round"
          />
          <Path
            d={TICK_PATHS.slice(0, litTickCount).join('')}
            stroke={isOnAir ? colors.program : colors.accent}
            strokeWidth={2.6}
            strokeLinecap="round"
          />
        </Svg>
        <Text font="mono" allowFontScaling={false} style={fitText(value, 19)}>
          {value}
        </Text>
        {detail && (
          <Text
            font="mono"
            allowFontScaling={false}
            classes="text-muted"
            style={fitText(detail, 11)}
          >
            {detail}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}
