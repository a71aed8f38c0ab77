import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LivePictureInfo } from '../domain/engine/live-protocol';
import type { EngineEvent } from '../domain/engine/protocol';

export type SourceStatus = Extract<EngineEvent, { type: 'sourceStatus' | 'liveStatus' }>;
export type MediaPosition = Extract<EngineEvent, { type: 'mediaPosition' }>;

export interface SourceState {
  /** By source id. A source that is still opening is absent. */
  statuses: Record<string, SourceStatus>;
  /** Changes on every frame, so only leaf components subscribe to it. */
  mediaPositions: Record<string, MediaPosition>;
}

/** Returns the size and frame rate of a file or live source, or null while they are unknown. */
export function getPictureInfo(state: SourceState, sourceId: string): LivePictureInfo | null {
  const status: SourceStatus | undefined = state.statuses[sourceId];
  return (status && 'info' in status ? status.info : null) ?? null;
}

export function createSourceStore(): StoreApi<SourceState> {
  return createStore<SourceState>()(() => ({ statuses: {}, mediaPositions: {} }));
}
