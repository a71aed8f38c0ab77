/**
 * `program`, `cleanProgram`, `preview`, or the id of a composition. An unknown id is black.
 * A video view that leaves the device, such as HDMI, puts `output:` before the id.
 */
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
  /** `contain` leaves the rest of the box transparent; `cover` cuts the source about its centre. */
  fit: 'contain' | 'cover';
  opacity: number;
}

export interface SceneTransition {
  /** Resending an id does not restart the transition. */
  id: string;
  /** `cut` switches at position 1, `wipe` runs left to right, `circle` grows from the centre. */
  type: 'cut' | 'mix' | 'wipe' | 'circle' | 'videoWipe';
  fromId: string;
  toId: string;
  startPosition: number;
  /** Time from `startPosition` to 1. With null, `setTransitionPosition` moves the transition. */
  durationMs: number | null;
  /**
   * The clip of a `videoWipe`. Its whole length is spread over positions 0 to 1, without sound, and
   * the picture underneath switches at 0.5. The source's own playhead is not affected.
   */
  wipeSourceId: string | null;
}

export interface Scene {
  /** Draw items by composition id, back to front, over black. */
  compositions: Record<string, DrawItem[]>;
  programId: string;
  previewId: string;
  /** Drawn over Program, but not over Clean Program. */
  downstreamKey: DrawItem | null;
  /** Draws the wordmark on every output, and on views of `program` and of `output:` feeds. */
  hasWatermark: boolean;
  fadeToBlack: { isActive: boolean; durationMs: number };
  transition: SceneTransition | null;
  /** The clip of the next video wipe, decoded ahead. Without it, the last one used stays ready. */
  preloadedWipeSourceId?: string | null;
}

export type SceneCommand =
  | { type: 'setFormat'; format: VideoFormat }
  | { type: 'setScene'; scene: Scene }
  | { type: 'setTransitionPosition'; transitionId: string; position: number }
  | { type: 'captureThumbnail'; requestId: string; feed: FeedId; path: string };

export type SceneEvent =
  | { type: 'transitionComplete'; transitionId: string }
  | { type: 'thumbnailCaptured'; requestId: string; isSaved: boolean };
