import fc from 'fast-check';
import { createTitleContent } from '../../../../test/graphics-factories';
import { drawTitle } from '../draw-title';
import { DRAWING_HEIGHT, DRAWING_WIDTH } from '../drawing';
import { fitText, measureText } from '../fit-text';
import { INK } from '../title-colors';
import {
  MAX_TITLE_TEXT_LENGTH,
  normalizeTitleText,
  TITLE_TEMPLATES,
  type TitleContent,
} from '../title-schema';

const STYLE = { font: 'semibold', maxFontSize: 60, maxWidth: 600, maxLineCount: 2 } as const;

function drawTextShapes(fields: Partial<TitleContent>) {
  return drawTitle(createTitleContent(fields)).shapes.filter((shape) => shape.type === 'text');
}

const textArbitrary = fc
  .array(fc.constantFrom('W', 'W', 'i', 'e', 'Ж', ' ', '語', '🎻', 'ش', 'ש', 'णि'), {
    maxLength: MAX_TITLE_TEXT_LENGTH,
    size: 'max',
  })
  .map((characters) => normalizeTitleText(characters.join('')));

describe.each(TITLE_TEMPLATES)('the %s template', (template) => {
  function checkAnyText(check: (heading: string, subheading: string) => void) {
    const widestText = '🎻'.repeat(MAX_TITLE_TEXT_LENGTH);
    fc.assert(fc.property(textArbitrary, textArbitrary, check), {
      seed: 1,
      numRuns: 40,
      examples: [[widestText, widestText]],
    });
  }

  it('keeps any text inside the title-safe area', () => {
    checkAnyText((heading, subheading) => {
      for (const shape of drawTextShapes({ template, heading, subheading })) {
        const { x, y, text, font, fontSize, alignment } = shape;
        const width = measureText(text, font) * fontSize;
        const left = alignment === 'right' ? x - width : x;
        expect(left).toBeGreaterThan(0.05 * DRAWING_WIDTH);
        expect(left + width).toBeLessThan(0.95 * DRAWING_WIDTH);
        expect(y - fontSize).toBeGreaterThan(0.05 * DRAWING_HEIGHT);
        expect(y).toBeLessThan(0.95 * DRAWING_HEIGHT);
      }
    });
  });

  it('leaves out no character', () => {
    const countCharacters = (text: string) => [...text.replaceAll(' ', '')].length;
    checkAnyText((heading, subheading) => {
      const lines = drawTextShapes({ template, heading, subheading }).map(({ text }) => text);
      expect(countCharacters(lines.join(''))).toBe(countCharacters(heading + subheading));
    });
  });
});

it('makes only the full card opaque', () => {
  expect(
    TITLE_TEMPLATES.filter(
      (template) => drawTitle(createTitleContent({ template })).backgroundColors,
    ),
  ).toEqual(['card']);
});

it('uses dark text on a light colour', () => {
  expect(drawTextShapes({ template: 'card', color: '#FFFFFF' })[0].color).toBe(INK);
});

it('keeps short text at full size on one line', () => {
  expect(fitText('Welcome', STYLE)).toMatchObject({ lines: ['Welcome'], fontSize: 60 });
});

it('wraps into lines of similar length', () => {
  expect(fitText('Winter concert in the town hall', STYLE).lines).toEqual([
    'Winter concert',
    'in the town hall',
  ]);
});

it('never splits a joined emoji', () => {
  const family = '👨‍👩‍👧';
  const { lines } = fitText(family.repeat(15), STYLE);
  expect(lines.map((line) => line.replaceAll(family, ''))).toEqual(['', '']);
});

it('turns pasted line breaks and control codes into single spaces', () => {
  expect(normalizeTitleText(' Opening\r\n\ttalk\u0007🎻 ')).toBe('Opening talk 🎻');
});

describe('right-to-left and mixed text', () => {
  it.each(['مرحبا بكم', '2027: ברוכים הבאים', 'مؤتمر React Native'])(
    'mirrors the template for the heading %s',
    (heading) => {
      const [mirroredShape] = drawTextShapes({ heading });
      const [shape] = drawTextShapes({ heading: 'Welcome' });
      expect(mirroredShape).toMatchObject({ alignment: 'right', x: DRAWING_WIDTH - shape.x });
    },
  );

  it('does not mirror a heading that only contains a right-to-left name', () => {
    expect(drawTextShapes({ heading: 'Guest: משה' })[0].alignment).toBe('left');
  });

  it('gives each text its own direction', () => {
    const shapes = drawTextShapes({ heading: 'مرحبا', subheading: 'Main hall!' });
    expect(shapes.map(({ direction }) => direction)).toEqual(['rtl', 'ltr']);
  });

  it('keeps the direction on a wrapped line that starts with a Latin word', () => {
    expect(fitText('ברוכים הבאים לכנס React Native 2027', STYLE)).toMatchObject({
      lines: [expect.any(String), expect.stringMatching(/^React/)],
      direction: 'rtl',
    });
  });

  it.each(['कि', 'بِّ', 'שָׁ'])('never breaks a line inside %s', (grapheme) => {
    const { lines } = fitText(grapheme.repeat(39), STYLE);
    expect(lines.map((line) => line.replaceAll(grapheme, ''))).toEqual(['', '']);
  });

  it('removes a pasted direction override', () => {
    expect(normalizeTitleText('\u202eWelcome\u202c')).toBe('Welcome');
  });

  it('keeps the non-joiner that Persian spelling needs', () => {
    expect(normalizeTitleText('می\u200cشود')).toBe('می\u200cشود');
  });
});
