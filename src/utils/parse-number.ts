/** Parses a typed number with a decimal point or comma. Returns null for anything else. */
export function parseNumber(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
