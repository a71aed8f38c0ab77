/** Null is minus infinity. */
export function convertDbToGain(levelDb: number | null): number {
  return levelDb === null ? 0 : 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

/** Returns text such as `+3.0`, `0.0`, `−12.5` or, for null, `−∞`. */
export function formatDecibels(levelDb: number | null): string {
  if (levelDb === null || levelDb === -Infinity) {
    return '−∞';
  }
  const magnitude = Math.abs(levelDb).toFixed(1);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${levelDb > 0 ? '+' : '−'}${magnitude}`;
}
