import { useId, type ReactElement, type Ref } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import {
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  type Drawing,
  type RectShape,
  type Shape,
} from '../../domain/title/drawing';
import { TextLine } from './TextLine';

function createRectPath({ x, y, width, height, radii }: RectShape): string {
  const [topLeft, topRight, bottomRight, bottomLeft] = radii;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x} ${y + topLeft}Q${x} ${y} ${x + topLeft} ${y}`,
    `H${right - topRight}Q${right} ${y} ${right} ${y + topRight}`,
    `V${bottom - bottomRight}Q${right} ${bottom} ${right - bottomRight} ${bottom}`,
    `H${x + bottomLeft}Q${x} ${bottom} ${x} ${bottom - bottomLeft}Z`,
  ].join('');
}

function ShapeElement({ shape }: { shape: Shape }): ReactElement {
  const paint = { fill: shape.color, fillOpacity: shape.opacity };
  switch (shape.type) {
    case 'rect':
      return <Path {...paint} d={createRectPath(shape)} />;
    case 'circle':
      return <Circle {...paint} cx={shape.x} cy={shape.y} r={shape.radius} />;
    case 'text':
      return <TextLine shape={shape} />;
  }
}

interface DrawingSvgProps {
  drawing: Drawing;
  ref?: Ref<Svg>;
}

/** Fills its parent. The editor's preview and the picture on air both come from it. */
export function DrawingSvg({ drawing, ref }: DrawingSvgProps): ReactElement {
  const gradientId = useId();
  const { backgroundColors, shapes } = drawing;
  return (
    <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
      {backgroundColors && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={backgroundColors[0]} />
              <Stop offset={1} stopColor={backgroundColors[1]} />
            </LinearGradient>
          </Defs>
          <Rect width={DRAWING_WIDTH} height={DRAWING_HEIGHT} fill={`url(#${gradientId})`} />
        </>
      )}
      {shapes.map((shape, index) => (
        <ShapeElement key={index} shape={shape} />
      ))}
    </Svg>
  );
}
