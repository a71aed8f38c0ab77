/** The first code point that takes 1, 2, 3 and 4 bytes. */
const FIRST_CODE_POINTS = [0, 0x80, 0x800, 0x10000];

export function countUtf8Bytes(text: string): number {
  return [...text]
    .map((character) => character.codePointAt(0) ?? 0)
    .reduce(
      (sum, codePoint) => sum + FIRST_CODE_POINTS.filter((first) => codePoint >= first).length,
      0,
    );
}
