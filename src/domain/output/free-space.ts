import type { VideoSettings } from '../document/video-settings';
import { AUDIO_BITRATE_KBPS, getVideoBitrateKbps } from './bitrate';
import type { Output } from './output-schema';

const LOW_FREE_BYTE_COUNT = 1e9;
const MIN_FREE_BYTE_COUNT = 200e6;

/** At `low` the operator is warned. At `critical` recordings stop, and none starts. */
export function getFreeSpaceLevel(freeByteCount: number): 'sufficient' | 'low' | 'critical' {
  if (freeByteCount < MIN_FREE_BYTE_COUNT) {
    return 'critical';
  }
  return freeByteCount < LOW_FREE_BYTE_COUNT ? 'low' : 'sufficient';
}

/** Returns how long one or more `recorders` can run together until free space is critical. */
export function getRecordingTimeLeftMs(
  freeByteCount: number,
  recorders: readonly Output[],
  videoSettings: VideoSettings,
): number {
  const bitrateKbps = recorders.reduce(
    (sum, recorder) => sum + getVideoBitrateKbps(recorder, videoSettings) + AUDIO_BITRATE_KBPS,
    0,
  );
  return (Math.max(0, freeByteCount - MIN_FREE_BYTE_COUNT) * 8) / bitrateKbps;
}
