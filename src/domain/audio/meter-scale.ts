import { interpolate } from '../../utils/interpolate';

/** The marks of a meter, evenly spaced from the top to the bottom. */
export const METER_MARKS_DB = [0, -6, -12, -24, -48];

const ASCENDING_MARKS_DB = [...METER_MARKS_DB].reverse();
const MARK_FRACTIONS = METER_MARKS_DB.map((_, index) => index / (METER_MARKS_DB.length - 1));

/** Returns how much of a meter `levelDb` fills, from 0 to 1. */
export function getMeterFraction(levelDb: number): number {
  return interpolate(levelDb, ASCENDING_MARKS_DB, MARK_FRACTIONS);
}
