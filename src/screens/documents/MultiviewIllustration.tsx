import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { ILLUSTRATION_GRADIENTS } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

interface Scene {
  gradient: readonly string[];
  border: string;
  lightPositions: number[];
  /** Horizontal position and scale of each silhouette, in a 160 by 90 picture. */
  figures: [x: number, scale: number][];
}

const SCENES: Scene[] = [
  {
    gradient: ILLUSTRATION_GRADIENTS.studio,
    border: 'border-[3px] border-preview',
    lightPositions: [22, 80, 138],
    figures: [
      [54, 0.86],
      [108, 0.78],
    ],
  },
  {
    gradient: ILLUSTRATION_GRADIENTS.lectern,
    border: 'border-[3px] border-program',
    lightPositions: [],
    figures: [[80, 1.05]],
  },
  {
    gradient: ILLUSTRATION_GRADIENTS.stage,
    border: '',
    lightPositions: [20, 60, 100, 140],
    figures: [
      [52, 0.5],
      [80, 0.58],
      [108, 0.5],
    ],
  },
  {
    gradient: ILLUSTRATION_GRADIENTS.crowd,
    border: '',
    lightPositions: [],
    figures: Array.from({ length: 11 }, (_, index) => [index * 16, index % 2 ? 0.52 : 0.6]),
  },
];

function SceneTile({ gradient, border, lightPositions, figures }: Scene): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw('h-[63px] w-28 overflow-hidden rounded-video')}>
      <Gradient colors={gradient} angleDegrees={170} />
      <Svg viewBox="0 0 160 90" width="100%" height="100%" style={tw('absolute inset-0')}>
        <G fill={colors['on-fill']} opacity={0.2}>
          {lightPositions.map((x) => (
            <Path key={x} d={`M${x - 1} 0h2l13 82h-28z`} />
          ))}
          {lightPositions.length === 0 && (
            <Path d="M14 20a7 7 0 1 0 .1 0M124 9a9 9 0 1 0 .1 0M52 10a4 4 0 1 0 .1 0M144 38a5 5 0 1 0 .1 0" />
          )}
        </G>
        {figures.map(([x, scale]) => (
          <G key={x} fill={colors.video} transform={`translate(${x} 90) scale(${scale})`}>
            <Circle cy={-53} r={9.5} />
            <Path d="M-19 0v-24q0-18 14-18h10q14 0 14 18v24z" />
          </G>
        ))}
      </Svg>
      <View style={tw('absolute inset-0 rounded-video', border)} />
    </View>
  );
}

export function MultiviewIllustration(): ReactElement {
  return (
    <Card aria-hidden classes="w-[250px] flex-row flex-wrap gap-1.5 p-2">
      {SCENES.map((scene, index) => (
        <SceneTile key={index} {...scene} />
      ))}
    </Card>
  );
}
