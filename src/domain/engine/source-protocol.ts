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
  hasAlpha: boolean;
}

export type MediaControl =
  /** At the end of a clip, `play` starts from the top. */
  | { action: 'play' }
  | { action: 'pause' }
  | { action: 'seek'; positionUs: number }
  /** Pauses and moves by `frameCount` frames of the clip; negative values move backward. */
  | { action: 'step'; frameCount: number };

export type SourceCommand =
  | { type: 'setSources'; sources: SourceDescriptor[] }
  | ({ type: 'controlMedia'; sourceId: string } & MediaControl)
  | { type: 'probeMedia'; requestId: string; kind: 'image' | 'media'; path: string };

export type SourceEvent =
  | { type: 'sourceStatus'; sourceId: string; status: 'ready'; info: MediaInfo | null }
  | { type: 'sourceStatus'; sourceId: string; status: 'error'; errorCode: MediaErrorCode }
  | { type: 'mediaPosition'; sourceId: string; positionUs: number; isPlaying: boolean }
  | { type: 'mediaProbed'; requestId: string; info: MediaInfo }
  | { type: 'mediaProbed'; requestId: string; errorCode: MediaErrorCode };
