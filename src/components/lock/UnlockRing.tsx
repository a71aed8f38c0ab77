import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

const SIZE = 52;
const STROKE_WIDTH = 3.5;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const UPDATE_INTERVAL_MS = 25;

/** Surrounds a 44-point button, and fills clockwise over `durationMs` from its mount. */
export function UnlockRing({ durationMs }: { durationMs: number }): ReactElement {
  const { tw, colors } = useTheme();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const startedAtMs = Date.now();
    const timer = setInterval(
      () => setProgress(Math.min(1, (Date.now() - startedAtMs) / durationMs)),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [durationMs]);

  return (
    <View
      style={[
        tw('absolute -left-1 -top-1'),
        { pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
      ]}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={colors.border} />
        <Circle
          {...CIRCLE}
          stroke={colors.warning}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}
