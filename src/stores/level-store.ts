import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioLevels } from '../domain/engine/audio-protocol';

export type LevelState = Pick<AudioLevels, 'channels' | 'master'>;

/** Changes 30 times a second. Meters subscribe without re-rendering. */
export function createLevelStore(): StoreApi<LevelState> {
  return createStore<LevelState>()(() => ({ channels: [], master: { left: 0, right: 0 } }));
}
