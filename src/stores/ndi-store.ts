import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NdiCapabilities, NdiMode } from '../domain/engine/ndi-protocol';

export interface NdiState {
  /** Null until the engine has answered. */
  capabilities: NdiCapabilities | null;
  /** Empty while discovery is off. */
  senderNames: string[];
  /** By source id: what the current connection reports. `ptzCapable` outlasts a connection. */
  ptzSupport: Record<string, boolean>;
  /** By path: when a preset's thumbnail was replaced, if that was since the app started. */
  thumbnailTimesMs: Record<string, number>;
}

export function createNdiStore(): StoreApi<NdiState> {
  return createStore<NdiState>()(() => ({
    capabilities: null,
    senderNames: [],
    ptzSupport: {},
    thumbnailTimesMs: {},
  }));
}

export function isNdiUnavailable({ capabilities }: NdiState): boolean {
  return capabilities?.isAvailable === false;
}

/** Returns what this build's NDI outputs send. */
export function getNdiOutputMode({ capabilities }: NdiState): NdiMode {
  return capabilities?.canSendHx3 ? 'hx3' : 'full';
}
