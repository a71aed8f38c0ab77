import type { SrtSourceDescriptor } from '../../../src/domain/engine/live-protocol';
import type { VideoFormat } from '../../../src/domain/engine/scene-protocol';
import { SIGNAL_LOSS, SOURCE_ID, startLiveHost } from './live-host';

export const TONE_PEAK = 0.25;

const PASSPHRASE = 'camera-passphrase';
const SAMPLE_RATE = 48_000;
const TONE_HZ = 600;
const NOISE_PEAK = 0.005;

/** Returns one frame period of a tone with a microphone's noise. */
function createMicrophoneBlock({ frameRate }: VideoFormat): Float32Array {
  return Float32Array.from(
    { length: SAMPLE_RATE / frameRate },
    (_, index) =>
      TONE_PEAK * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE) +
      NOISE_PEAK * (2 * Math.random() - 1),
  );
}

/** Returns an NV12 picture whose RGB components are all `level`. */
export function createGrayPicture({ width, height }: VideoFormat, level: number): Uint8Array {
  return new Uint8Array(width * height * 1.5)
    .fill(128)
    .fill(Math.round(16 + (level * 219) / 255), 0, width * height);
}

/** Starts an engine with a phone's source on Program. It listens on loopback. */
export function startTablet(format: VideoFormat, overrides: Partial<SrtSourceDescriptor> = {}) {
  return startLiveHost(
    {
      id: SOURCE_ID,
      kind: 'srt',
      bindAddress: '127.0.0.1',
      port: 0,
      passphrase: PASSPHRASE,
      latencyMs: 120,
      maxAudioLagMs: 20,
      signalLoss: SIGNAL_LOSS,
      ...overrides,
    },
    format,
  );
}

/** Starts an engine in camera mode, and pushes `getPicture`'s pictures and a tone in real time. */
export function startPhone(format: VideoFormat, getPicture: (frameIndex: number) => Uint8Array) {
  const host = startLiveHost(
    {
      id: SOURCE_ID,
      kind: 'pushed',
      signalLoss: SIGNAL_LOSS,
      audio: { deviceId: 'microphone', channels: [0] },
    },
    format,
  );
  const startTimeMs = performance.now();
  let frameIndex = 0;
  let runCount = 0;

  const timer = setInterval(() => {
    while (frameIndex < ((performance.now() - startTimeMs) * format.frameRate) / 1000) {
      const timestampUs = Math.round((frameIndex * 1_000_000) / format.frameRate);
      const { width, height } = format;
      const samples = createMicrophoneBlock(format);
      const pixels = getPicture(frameIndex++);
      host.engine.pushPicture(SOURCE_ID, { format: 'nv12', width, height, pixels, timestampUs });
      host.engine.pushAudio('microphone', {
        samples,
        channelCount: 1,
        sampleRate: SAMPLE_RATE,
        timestampUs,
      });
    }
  }, 4);
  host.engine.process.on('close', () => clearInterval(timer));

  return {
    ...host,
    callTablet(port: number, { passphrase = PASSPHRASE, latencyMs = 120 } = {}): void {
      host.engine.sendCommand({
        type: 'startOutput',
        runId: `call-${++runCount}`,
        feed: 'program',
        videoBitrateKbps: 3000,
        audioCodec: 'pcm',
        destination: {
          kind: 'srt',
          url: `srt://127.0.0.1:${port}`,
          streamId: '',
          passphrase,
          latencyMs,
        },
      });
    },
  };
}
