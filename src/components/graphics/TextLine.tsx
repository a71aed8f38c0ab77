import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text, TSpan } from 'react-native-svg';
import { DRAWING_WIDTH, type TextShape } from '../../domain/title/drawing';
import { hasComplexScript } from '../../domain/title/text-direction';
import { FONT_FAMILIES } from '../../theme/theme';

const LEFT_TO_RIGHT_MARK = '\u200e';
const ISOLATE_STARTS = { ltr: '\u2066', rtl: '\u2067' };
const ISOLATE_END = '\u2069';

/** The leading mark keeps `textAnchor`'s start on the left, whatever the line's own direction. */
function isolateText({ text, direction }: TextShape): string {
  return `${LEFT_TO_RIGHT_MARK}${ISOLATE_STARTS[direction]}${text}${ISOLATE_END}`;
}

/**
 * On Android, react-native-svg draws one character at a time, which leaves Arabic unjoined. With
 * `inlineSize`, both platforms use the system's text layout, in a box whose left edge is at `x`.
 */
export function TextLine({ shape }: { shape: TextShape }): ReactElement {
  const isComplex = shape.direction === 'rtl' || hasComplexScript(shape.text);
  const boxWidth = isComplex ? Platform.select({ native: DRAWING_WIDTH }) : undefined;
  const isRightAligned = shape.alignment === 'right';
  return (
    <Text
      x={isRightAligned ? shape.x - (boxWidth ?? 0) : shape.x}
      y={shape.y}
      textAnchor={isRightAligned ? 'end' : 'start'}
      fill={shape.color}
      fillOpacity={shape.opacity}
      fontFamily={FONT_FAMILIES[shape.font]}
      fontSize={shape.fontSize}
    >
      <TSpan {...(boxWidth !== undefined && { inlineSize: boxWidth })}>
        {isComplex ? isolateText(shape) : shape.text}
      </TSpan>
    </Text>
  );
}
