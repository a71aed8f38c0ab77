import type { VideoSettings } from '../document/video-settings';
import type { Output } from './output-schema';

const STREAM_BITRATES_KBPS = { '720p': 3000, '1080p': 4500 };
const RECORDING_BITRATES_KBPS = { '720p': 6000, '1080p': 10_000 };
export const AUDIO_BITRATE_KBPS = 160;
const HIGH_FRAME_RATE_FACTOR = 1.5;
const MAX_DEFAULT_STREAM_BITRATE_KBPS = 6000;

export function getVideoBitrateKbps(output: Output, { resolution, fps }: VideoSettings): number {
  if (output.videoBitrateKbps !== null) {
    return output.videoBitrateKbps;
  }
  if (output.kind === 'record') {
    return RECORDING_BITRATES_KBPS[resolution];
  }
  const factor = fps >= 50 ? HIGH_FRAME_RATE_FACTOR : 1;
  return Math.min(STREAM_BITRATES_KBPS[resolution] * factor, MAX_DEFAULT_STREAM_BITRATE_KBPS);
}
