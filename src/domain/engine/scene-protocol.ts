/** `program`, `cleanProgram`, `preview`, or the id of a composition. */
export type FeedId = string;

export interface VideoFormat {
  width: number;
  height: number;
  frameRate: number;
}

/** Fractions of the upright source picture that are removed before fitting. */
export interface Crop {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface DrawItem {
  sourceId: string;
  /** Column-major 4x4 matrix from the unit square to the frame. Both have y down and size 1. */
  transform: number[];
  /** Width divided by height of the item's box before rotation. */
  boxAspectRatio: number;
  crop: Crop;
  fit: 'contain' | 'cover';
  opacity: number;
}

export interface SceneTransition {
  /** Resending an id does not restart the transition. */
  id: string;
  type: 'cut' | 'mix' | 'wipe' | 'circle' | 'videoWipe';
  fromId: string;
  toId: string;
  startPosition: number;
  /** Time from `startPosition` to 1. With null, `setTransitionPosition` moves the transition. */
  durationMs: number | null;
  wipeSourceId: string | null;
}

export interface Scene {
  /** Draw items by composition id, back to front, over black. */
  compositions: Record<string, DrawItem[]>;
  programId: string;
  previewId: string;
  /** Drawn over Program, but not over Clean Program. */
  downstreamKey: DrawItem | null;
  hasWatermark: boolean;
  fadeToBlack: { isActive: boolean; durationMs: number };
  transition: SceneTransition | null;
}

export type SceneCommand =
  | { type: 'setFormat'; format: VideoFormat }
  | { type: 'setScene'; scene: Scene }
  | { type: 'setTransitionPosition'; transitionId: string; position: number }
  | { type: 'captureThumbnail'; requestId: string; feed: FeedId; path: string };

export type SceneEvent =
  | { type: 'transitionComplete'; transitionId: string }
  | { type: 'thumbnailCaptured'; requestId: string; isSaved: boolean };
