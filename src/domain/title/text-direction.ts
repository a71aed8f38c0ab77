import { DRAWING_WIDTH, type Drawing, type Shape, type TextDirection } from './drawing';

/** Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** Those, and the scripts of South and Southeast Asia. */
const COMPLEX_SCRIPT = /[\u0590-\u109f\u1780-\u17ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function getTextDirection(text: string): TextDirection {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** Returns whether `text` has letters that join or change order, and so cannot be drawn singly. */
export function hasComplexScript(text: string): boolean {
  return COMPLEX_SCRIPT.test(text);
}

function mirrorShape(shape: Shape): Shape {
  const x = DRAWING_WIDTH - shape.x;
  switch (shape.type) {
    case 'rect': {
      const [topLeft, topRight, bottomRight, bottomLeft] = shape.radii;
      return { ...shape, x: x - shape.width, radii: [topRight, topLeft, bottomLeft, bottomRight] };
    }
    case 'circle':
      return { ...shape, x };
    case 'text':
      return { ...shape, x, alignment: shape.alignment === 'left' ? 'right' : 'left' };
  }
}

/** Swaps left and right. Text keeps its reading order. */
export function mirrorDrawing(drawing: Drawing): Drawing {
  return { ...drawing, shapes: drawing.shapes.map(mirrorShape) };
}
