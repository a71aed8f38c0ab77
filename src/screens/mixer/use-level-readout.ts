import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import type { LevelState } from '../../stores/level-store';

/** Twice a second, which the eye can read. */
const REPORTS_PER_READING = 15;

/**
 * Returns the highest recent value of `selectLevelDb`, whose identity must be stable. It re-renders
 * its caller, so only a leaf component uses it.
 */
export function useLevelReadout(selectLevelDb: (levels: LevelState) => number): number {
  const { levels } = useRuntime().stores;
  const [levelDb, setLevelDb] = useState(() => selectLevelDb(levels.getState()));
  useEffect(() => {
    let levelsDb: number[] = [];
    return levels.subscribe((state) => {
      levelsDb.push(selectLevelDb(state));
      if (levelsDb.length === REPORTS_PER_READING) {
        setLevelDb(Math.max(...levelsDb));
        levelsDb = [];
      }
    });
  }, [levels, selectLevelDb]);
  return levelDb;
}
