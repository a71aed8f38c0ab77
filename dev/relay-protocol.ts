import type { AudioDevice } from '../src/domain/audio/device-input';
import type { EngineCommand } from '../src/domain/engine/protocol';
import type { FeedId } from '../src/domain/engine/scene-protocol';

/** A text message from the preview to its real engine. */
export type RelayCommand =
  | EngineCommand
  | { type: 'attachMonitor'; monitorId: number; feed: FeedId; width: number; height: number }
  | { type: 'detachMonitor'; monitorId: number }
  | { type: 'acknowledgePicture'; monitorId: number }
  | { type: 'simulateCapture'; device: AudioDevice | null };

/** The bytes before the pixels of a monitor's picture: its monitorId, width and height. */
export const MONITOR_HEADER_BYTE_COUNT = 12;

/** The bytes before the pixels of a pushed picture: its fields as JSON, padded with spaces. */
export const PUSH_HEADER_BYTE_COUNT = 256;

export interface PushHeader {
  sourceId: string;
  width: number;
  height: number;
}
