import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineEvent } from '../domain/engine/protocol';

export type SourceStatus = Extract<EngineEvent, { type: 'sourceStatus' | 'liveStatus' }>;
export type MediaPosition = Extract<EngineEvent, { type: 'mediaPosition' }>;

export interface SourceState {
  /** By source id. A source that is still opening is absent. */
  statuses: Record<string, SourceStatus>;
  /** Changes on every frame, so only leaf components subscribe to it. */
  mediaPositions: Record<string, MediaPosition>;
}

export function createSourceStore(): StoreApi<SourceState> {
  return createStore<SourceState>()(() => ({ statuses: {}, mediaPositions: {} }));
}
