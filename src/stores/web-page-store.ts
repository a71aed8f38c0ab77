import { createStore, type StoreApi } from 'zustand/vanilla';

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
  keyPress: { sourceId: string; key: 'ArrowLeft' | 'ArrowRight' } | null;
  reloadPage(sourceId: string): void;
}

export function createWebPageStore(): StoreApi<WebPageState> {
  return createStore<WebPageState>()((set) => ({
    statuses: {},
    reloadCounts: {},
    visibleFrame: null,
    keyPress: null,
    reloadPage: (sourceId) =>
      set(({ reloadCounts }) => ({
        reloadCounts: { ...reloadCounts, [sourceId]: (reloadCounts[sourceId] ?? 0) + 1 },
      })),
  }));
}
