import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { PRESETS, type PresetName } from '../../domain/layout/layout-presets';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const WIDTH = 112;
const HEIGHT = 63;
const PADDING = 3;

interface PresetDiagramProps {
  name: PresetName;
  color: ColorName;
  /** Without it, the diagram fills its parent's width. */
  width?: number;
}

export function PresetDiagram({ name, color, width }: PresetDiagramProps): ReactElement {
  const { tw, colors } = useTheme();
  const [frameWidth, frameHeight] = [WIDTH - 2 * PADDING, HEIGHT - 2 * PADDING];
  return (
    <View style={[tw('aspect-video'), { width }]}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%" style={tw('absolute')}>
        <Rect width={WIDTH} height={HEIGHT} rx={8} fill={colors.inset} />
        {PRESETS[name].map(({ x, y, w, h }, index) => (
          <Rect
            key={index}
            x={PADDING + x * frameWidth}
            y={PADDING + y * frameHeight}
            width={w * frameWidth}
            height={h * frameHeight}
            rx={6}
            fill={colors[color]}
            fillOpacity={index === 1 || index === 2 ? 0.9 : 0.45}
            stroke={colors.inset}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}
