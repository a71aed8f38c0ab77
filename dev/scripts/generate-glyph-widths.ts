import { writeFileSync } from 'node:fs';
import { loadSync } from 'opentype.js';

const OUTPUT_PATH = 'src/domain/title/glyph-widths.generated.json';

/** Returns the advance width in ems of every character in the font. */
function readGlyphWidths(fontName: string): Record<string, number> {
  const { glyphs, unitsPerEm } = loadSync(`assets/fonts/${fontName}.ttf`);
  const entries = Array.from({ length: glyphs.length }, (_, index) => glyphs.get(index)).flatMap(
    ({ unicodes, advanceWidth = 0 }) =>
      unicodes.map((codePoint) => [String.fromCodePoint(codePoint), advanceWidth / unitsPerEm]),
  );
  return Object.fromEntries(entries);
}

const glyphWidths = {
  regular: readGlyphWidths('Geist-Regular'),
  semibold: readGlyphWidths('Geist-SemiBold'),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(glyphWidths)}\n`);
