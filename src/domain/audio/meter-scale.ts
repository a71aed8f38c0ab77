/** The marks of a meter, evenly spaced from the top to the bottom. */
export const METER_MARKS_DB = [0, -6, -12, -24, -48];

/** Returns how much of a meter `levelDb` fills, from 0 to 1. */
export function getMeterFraction(levelDb: number): number {
  const lowerIndex = METER_MARKS_DB.findIndex((markDb) => levelDb >= markDb);
  const lowerDb = METER_MARKS_DB[lowerIndex];
  const upperDb = METER_MARKS_DB[lowerIndex - 1];
  if (lowerDb === undefined || upperDb === undefined) {
    return levelDb >= 0 ? 1 : 0;
  }
  return 1 - (lowerIndex - (levelDb - lowerDb) / (upperDb - lowerDb)) / (METER_MARKS_DB.length - 1);
}
