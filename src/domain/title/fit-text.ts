import type { TextDirection, TextShape, TitleFont } from './drawing';
import glyphWidths from './glyph-widths.generated.json';
import { getTextDirection } from './text-direction';

/** A flag, or a code point with its combining marks, format marks, skin tones and joined emoji. */
const GRAPHEME = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\u200d.|[\p{M}\p{Cf}\u{1f3fb}-\u{1f3ff}])*/gu;
/** CJK, Hangul, Tamil, Malayalam, Sinhala and Myanmar. */
const WIDE_LETTER = /^[\u0b80-\u0bff\u0d00-\u0dff\u1000-\u109f\u3000-\ud7af\uf900-\uffef]/u;
/** Widths in ems for characters that Geist lacks and the system's fonts draw. */
const FALLBACK_WIDTHS = { letter: 0.72, wideLetter: 1.02, emoji: 1.3 };
const LINE_HEIGHT = 1.2;
/** From the top of a line to its baseline, in ems. It centres Geist's capitals in the line. */
const BASELINE_OFFSET = 0.955;
/** Text shrinks to this share of its size before it takes another line. */
const MIN_SCALE_BEFORE_WRAP = 0.8;
const BALANCE_STEP = 0.96;

export interface TextStyle {
  font: TitleFont;
  maxFontSize: number;
  maxWidth: number;
  maxLineCount: number;
}

export interface TextBlock {
  lines: string[];
  direction: TextDirection;
  font: TitleFont;
  fontSize: number;
  width: number;
  height: number;
}

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

function getFallbackWidth(grapheme: string): number {
  const otherWidth = grapheme < '\u2000' ? FALLBACK_WIDTHS.letter : FALLBACK_WIDTHS.emoji;
  const baseWidth = WIDE_LETTER.test(grapheme) ? FALLBACK_WIDTHS.wideLetter : otherWidth;
  // An Indic vowel sign stands beside its consonant.
  const spacingMarkCount = grapheme.match(/\p{Mc}/gu)?.length ?? 0;
  return baseWidth * (1 + spacingMarkCount);
}

/** Returns the width in ems. Kerning is left out, since it almost always narrows a line. */
export function measureText(text: string, font: TitleFont): number {
  const widths: Record<string, number | undefined> = glyphWidths[font];
  return splitGraphemes(text).reduce(
    (sum, grapheme) => sum + (widths[grapheme] ?? getFallbackWidth(grapheme)),
    0,
  );
}

/** Breaks at spaces, and inside a word only if it is wider than `maxWidthEms` by itself. */
function wrapText(text: string, font: TitleFont, maxWidthEms: number): string[] {
  const isWithinWidth = (line: string): boolean => measureText(line.trimEnd(), font) <= maxWidthEms;
  const segments = (text.match(/\S+ ?/g) ?? []).flatMap((word) =>
    isWithinWidth(word) ? word : splitGraphemes(word),
  );
  const lines: string[] = [];
  for (const segment of segments) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && isWithinWidth(lastLine + segment)) {
      lines[lines.length - 1] = lastLine + segment;
    } else {
      lines.push(segment);
    }
  }
  return lines.map((line) => line.trim());
}

/** Wraps at the narrowest width that needs no more lines, so that no line is a lone word. */
function wrapEvenly(text: string, font: TitleFont, maxWidthEms: number): string[] {
  const lines = wrapText(text, font, maxWidthEms);
  const narrowerWidthEms = maxWidthEms * BALANCE_STEP;
  const canNarrow =
    lines.length > 1 &&
    text.split(' ').every((word) => measureText(word, font) <= narrowerWidthEms) &&
    wrapText(text, font, narrowerWidthEms).length === lines.length;
  return canNarrow ? wrapEvenly(text, font, narrowerWidthEms) : lines;
}

function findFontSize(
  text: string,
  { font, maxFontSize, maxWidth, maxLineCount }: TextStyle,
): number {
  const singleLineSize = Math.floor(maxWidth / measureText(text, font));
  if (singleLineSize >= maxFontSize * MIN_SCALE_BEFORE_WRAP) {
    return Math.min(singleLineSize, maxFontSize);
  }
  let fontSize = Math.floor(maxFontSize * MIN_SCALE_BEFORE_WRAP);
  while (wrapText(text, font, maxWidth / fontSize).length > maxLineCount) {
    fontSize -= 1;
  }
  return fontSize;
}

/** Shrinks and wraps `text` until all of it fits `style`. Empty text has no size. */
export function fitText(text: string, style: TextStyle): TextBlock {
  const { font, maxWidth } = style;
  const fontSize = findFontSize(text, style);
  const lines = wrapEvenly(text, font, maxWidth / fontSize);
  return {
    lines,
    direction: getTextDirection(text),
    font,
    fontSize,
    width: Math.ceil(Math.max(0, ...lines.map((line) => measureText(line, font))) * fontSize),
    height: Math.round(lines.length * fontSize * LINE_HEIGHT),
  };
}

/** Returns the block's lines with its top left corner at `x` and `y`. */
export function positionText(
  { lines, direction, font, fontSize }: TextBlock,
  { y, ...fields }: Pick<TextShape, 'x' | 'y' | 'color' | 'opacity'>,
): TextShape[] {
  return lines.map((text, index) => ({
    type: 'text',
    ...fields,
    y: Math.round(y + (index * LINE_HEIGHT + BASELINE_OFFSET) * fontSize),
    text,
    alignment: 'left',
    direction,
    font,
    fontSize,
  }));
}
