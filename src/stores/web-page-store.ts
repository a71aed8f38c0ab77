import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DocumentStore } from './document-store';

type WebPageKey = 'ArrowLeft' | 'ArrowRight';

export type WebPageStatus = 'loading' | 'loaded' | 'failed';

/** Where a page is shown above the screens, in points from the window's top left corner. */
export interface WebPageFrame {
  sourceId: string;
  x: number;
  y: number;
  width: number;
}

export interface WebPageState {
  /** By source id, like `reloadCounts`. */
  statuses: Record<string, WebPageStatus>;
  reloadCounts: Record<string, number>;
  visibleFrame: WebPageFrame | null;
  /** A new object for each press. */
  keyPress: { sourceId: string; key: WebPageKey } | null;
  pressKey(sourceId: string, key: WebPageKey): void;
  reloadPage(sourceId: string): void;
}

/** A page may be on air, so the lock refuses key presses and reloads. */
export function createWebPageStore(documentStore: DocumentStore): StoreApi<WebPageState> {
  const { getEditableDocument } = documentStore.getState();
  return createStore<WebPageState>()((set) => ({
    statuses: {},
    reloadCounts: {},
    visibleFrame: null,
    keyPress: null,
    pressKey(sourceId, key) {
      if (getEditableDocument()) {
        set({ keyPress: { sourceId, key } });
      }
    },
    reloadPage(sourceId) {
      if (getEditableDocument()) {
        set(({ reloadCounts }) => ({
          reloadCounts: { ...reloadCounts, [sourceId]: (reloadCounts[sourceId] ?? 0) + 1 },
        }));
      }
    },
  }));
}
