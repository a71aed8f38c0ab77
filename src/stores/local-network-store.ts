import { createStore, type StoreApi } from 'zustand/vanilla';

export interface LocalNetworkState {
  /** The answer to the last request. False before the first one. */
  isDenied: boolean;
}

export function createLocalNetworkStore(): StoreApi<LocalNetworkState> {
  return createStore<LocalNetworkState>()(() => ({ isDenied: false }));
}
