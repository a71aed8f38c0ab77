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
  .array(fc.constantFrom('W', 'W', 'i', 'e', 'Ж', ' ', '語', '🎻'), {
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
        const { x, y, text, font, fontSize } = shape;
        expect(x + measureText(text, font) * fontSize).toBeLessThan(0.95 * DRAWING_WIDTH);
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
