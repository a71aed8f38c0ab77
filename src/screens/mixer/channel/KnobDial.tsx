import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';

const MAX_ANGLE_RADIANS = 0.75 * Math.PI;
const RING_RADIUS = 22;

function getPoint(deflection: number, radius: number): string {
  const angle = deflection * MAX_ANGLE_RADIANS;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

/** Returns the ring from the top to `deflection`. */
function getArc(deflection: number): string {
  const sweepFlag = deflection > 0 ? 1 : 0;
  return `M0 ${-RING_RADIUS}A${RING_RADIUS} ${RING_RADIUS} 0 0 ${sweepFlag} ${getPoint(deflection, RING_RADIUS)}`;
}

interface KnobDialProps {
  /** From -1, fully left, to 1. */
  deflection: number;
  diameter: number;
  color: ColorName;
  isTouched: boolean;
}

export function KnobDial({ deflection, diameter, color, isTouched }: KnobDialProps): ReactElement {
  const { colors } = useTheme();
  const stroke = { fill: 'none', strokeWidth: 3.2, strokeLinecap: 'round' } as const;
  return (
    <Svg width={diameter} height={diameter} viewBox="-24 -24 48 48">
      <Path d={getArc(-1) + getArc(1)} stroke={colors.inset} {...stroke} />
      {deflection !== 0 && <Path d={getArc(deflection)} stroke={colors[color]} {...stroke} />}
      <Circle r={17} fill={colors.border} stroke={isTouched ? colors.accent : 'none'} />
      <Path
        d={`M${getPoint(deflection, 4)}L${getPoint(deflection, 14)}`}
        stroke={colors[color]}
        {...stroke}
      />
    </Svg>
  );
}
