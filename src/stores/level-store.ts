import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioLevels } from '../domain/engine/audio-protocol';

export type LevelState = AudioLevels;

/** Returns a channel's linear peak. `index` counts from 1; without one, the peak is 0. */
export function getChannelPeak({ channels }: LevelState, index: number | undefined): number {
  return channels.find((channel) => channel.index === index)?.peak ?? 0;
}

/** Changes 30 times a second. Meters subscribe without re-rendering. */
export function createLevelStore(): StoreApi<LevelState> {
  return createStore<LevelState>()(() => ({ channels: [], master: { left: 0, right: 0 } }));
}
