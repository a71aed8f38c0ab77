/** Null is minus infinity. */
export function convertDbToGain(levelDb: number | null): number {
  return levelDb === null ? 0 : 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}
