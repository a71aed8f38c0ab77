import type { ComponentType, Ref } from 'react';

/** The viewport of every page in CSS pixels, which HTML graphics are designed for. */
export const WEB_PAGE_SIZE = { width: 1920, height: 1080 };

export type WebPageKey = 'ArrowLeft' | 'ArrowRight';

export interface WebPageHandle {
  pressKey(key: WebPageKey): void;
}

export interface WebPageViewProps {
  ref: Ref<WebPageHandle>;
  /** The `pushed` source that receives the page's pictures. */
  sourceId: string;
  /** Fixed while the view is mounted. */
  url: string;
  /** The displayed width in points. It does not affect the page's layout or the pictures. */
  width: number;
  /** While false, no picture is pushed and the source keeps its last one. */
  isCapturing: boolean;
  /** May also be called before or after `onFail`, for the error page. */
  onLoad(): void;
  /** A network error, an HTTP error status, or the end of the page's process. */
  onFail(): void;
}

/** Fills its 16:9 parent with a muted, touchable page that stays on http and https. */
export type WebPageViewComponent = ComponentType<WebPageViewProps>;
