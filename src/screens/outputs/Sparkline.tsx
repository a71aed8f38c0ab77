import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { useMeasuredSize } from '../../hooks/use-measured-size';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const HEIGHT = 30;
const HEADROOM_FACTOR = 1.3;

interface SparklineProps {
  label: string;
  /** Oldest first, spread over the whole width. */
  values: number[];
  /** Drawn as a dashed line. */
  targetValue: number;
  color: ColorName;
}

export function Sparkline({ label, values, targetValue, color }: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const [{ width }, onLayout] = useMeasuredSize();
  const maxValue = Math.max(targetValue * HEADROOM_FACTOR, ...values);
  const getX = (index: number): number => (width * index) / (values.length - 1);
  const getY = (value: number): number => HEIGHT - 1 - (value / maxValue) * (HEIGHT - 2);
  const points = values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  const targetY = getY(targetValue);

  return (
    <View role="img" aria-label={label} onLayout={onLayout} style={{ height: HEIGHT }}>
      <Svg width={width} height={HEIGHT}>
        <Line x2={width} y1={targetY} y2={targetY} stroke={colors.border} strokeDasharray="3 4" />
        {values.length > 1 && (
          <>
            <Polygon
              points={`0,${HEIGHT} ${points} ${width},${HEIGHT}`}
              fill={colors[color]}
              fillOpacity={0.14}
            />
            <Polyline
              points={points}
              fill="none"
              stroke={colors[color]}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </>
        )}
      </Svg>
    </View>
  );
}
