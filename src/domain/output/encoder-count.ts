import type { VideoSettings } from '../document/video-settings';
import type { NdiMode } from '../engine/ndi-protocol';
import { getVideoBitrateKbps } from './bitrate';
import { isEncodedOutput, type Output } from './output-schema';

/** An HX3 sender has a full-size and a proxy stream, and shares neither. */
const NDI_ENCODER_COUNTS: Record<NdiMode, number> = { full: 0, hx3: 2 };

/** Streams and recorders with the same matrix source and bitrate share one encoder. */
export function countEncoders(
  outputs: readonly Output[],
  videoSettings: VideoSettings,
  ndiMode: NdiMode,
): number {
  const sharedEncoders = new Set(
    outputs
      .filter(isEncodedOutput)
      .map((output) => `${output.matrixSource}/${getVideoBitrateKbps(output, videoSettings)}`),
  );
  const ndiOutputCount = outputs.filter(({ kind }) => kind === 'ndi').length;
  return sharedEncoders.size + ndiOutputCount * NDI_ENCODER_COUNTS[ndiMode];
}
