import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ShortcutState {
  /** The number of open sheets and pages that need the keyboard themselves. */
  suspensionCount: number;
}

export function createShortcutStore(): StoreApi<ShortcutState> {
  return createStore<ShortcutState>()(() => ({ suspensionCount: 0 }));
}
