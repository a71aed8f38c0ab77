export type SourceDescriptor =
  | { id: string; kind: 'color'; colorA: string; colorB: string | null; gradientAngle: number }
  | { id: string; kind: 'image'; path: string }
  | { id: string; kind: 'media'; path: string; loop: boolean };

export type MediaErrorCode =
  | 'fileMissing'
  | 'emptyFile'
  | 'notMedia'
  | 'damagedFile'
  | 'unsupportedCodec'
  | 'noVideo'
  | 'pictureTooLarge';

export interface MediaInfo {
  /** Upright display size, after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  /** 0 for an image, like `durationUs`. */
  frameRate: number;
  durationUs: number;
  hasAudio: boolean;
  /** An image has a pixel that is not opaque; a clip has an alpha channel. */
  hasAlpha: boolean;
}

export type MediaControl =
  /** At the end of a clip, `play` starts from the top. */
  | { action: 'play' }
  | { action: 'pause' }
  /**
   * Shows the frame that is visible at `positionUs`, and keeps playing or paused. Send it as often
   * as the finger moves: only the newest waiting seek runs.
   */
  | { action: 'seek'; positionUs: number }
  /**
   * Pauses and moves by `frameCount` frames of the clip, backward if negative, and stops at both
   * ends. Waiting steps add up. More than 32 are converted to a time with `MediaInfo.frameRate`.
   */
  | { action: 'step'; frameCount: number };

export type SourceCommand =
  | { type: 'setSources'; sources: SourceDescriptor[] }
  | ({ type: 'controlMedia'; sourceId: string } & MediaControl)
  | { type: 'probeMedia'; requestId: string; kind: 'image' | 'media'; path: string };

export type SourceEvent =
  | { type: 'sourceStatus'; sourceId: string; status: 'ready'; info: MediaInfo | null }
  | { type: 'sourceStatus'; sourceId: string; status: 'error'; errorCode: MediaErrorCode }
  /**
   * Sent every frame while playing, and when a seek or step is on screen. After a step the position
   * is the start of the frame, within 1 ms; a clip that has played to its end is at `durationUs`.
   */
  | { type: 'mediaPosition'; sourceId: string; positionUs: number; isPlaying: boolean }
  | { type: 'mediaProbed'; requestId: string; info: MediaInfo }
  | { type: 'mediaProbed'; requestId: string; errorCode: MediaErrorCode };
