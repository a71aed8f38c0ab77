import { interpolate } from '../../utils/interpolate';
import { MAX_LEVEL_DB } from './audio-schema';

/** A console's taper: the upper half of the travel covers 20 dB, and unity is at three quarters. */
const POSITIONS = [0, 0.0625, 0.25, 0.5, 0.75, 1];
const LEVELS_DB = [-90, -60, -30, -10, 0, MAX_LEVEL_DB];
const UNITY_DETENT_DB = 0.25;
/** Steps start here from minus infinity, and end there below it. */
const MIN_STEPPED_LEVEL_DB = -60;

/** Returns a fader's position, from 0 at the bottom to 1. Null is minus infinity. */
export function getFaderPosition(levelDb: number | null): number {
  return levelDb === null ? 0 : interpolate(levelDb, LEVELS_DB, POSITIONS);
}

export function roundLevel(levelDb: number): number {
  return Math.round(levelDb * 10) / 10 || 0;
}

/** Returns the level at `position` in tenths of a dB. It snaps to unity. */
export function getFaderLevel(position: number): number | null {
  if (position <= 0) {
    return null;
  }
  const levelDb = interpolate(position, POSITIONS, LEVELS_DB);
  return Math.abs(levelDb) < UNITY_DETENT_DB ? 0 : roundLevel(levelDb);
}

/** Moves a fader by `deltaDb`, for the control wheel and screen readers. */
export function stepFaderLevel(levelDb: number | null, deltaDb: number): number | null {
  if (levelDb === null) {
    return deltaDb > 0 ? MIN_STEPPED_LEVEL_DB : null;
  }
  const nextLevelDb = roundLevel(levelDb + deltaDb);
  return deltaDb < 0 && nextLevelDb < MIN_STEPPED_LEVEL_DB
    ? null
    : Math.min(nextLevelDb, MAX_LEVEL_DB);
}
