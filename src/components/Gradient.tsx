import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  colors: readonly string[];
  /** As in CSS: 0 points up and 90 points right. */
  angleDegrees: number;
}

/** Fills its parent with evenly spaced colour stops. */
export function Gradient({ colors, angleDegrees }: GradientProps): ReactElement {
  const id = useId();
  const directionX = Math.sin((angleDegrees * Math.PI) / 180);
  const directionY = -Math.cos((angleDegrees * Math.PI) / 180);
  const halfLength = (Math.abs(directionX) + Math.abs(directionY)) / 2;
  const offsetX = directionX * halfLength;
  const offsetY = directionY * halfLength;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          id={id}
          x1={0.5 - offsetX}
          y1={0.5 - offsetY}
          x2={0.5 + offsetX}
          y2={0.5 + offsetY}
        >
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
