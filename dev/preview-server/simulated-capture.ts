import type { AudioDevice } from '../../src/domain/audio/device-input';
import type { HostEngine } from '../engine/host-engine';
import { getChannelTone } from '../stand-ins/simulated-audio-devices';

const SAMPLE_RATE = 48_000;
const PUSH_INTERVAL_MS = 20;

function createToneSamples(
  startIndex: number,
  endIndex: number,
  channelCount: number,
): Float32Array {
  return Float32Array.from({ length: (endIndex - startIndex) * channelCount }, (_, index) => {
    const { frequencyHz, amplitude } = getChannelTone(index % channelCount);
    const seconds = (startIndex + Math.floor(index / channelCount)) / SAMPLE_RATE;
    return amplitude * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
}

/** Pushes the tones of a simulated device into the engine. Returns a function that stops it. */
export function startSimulatedCapture(engine: HostEngine, device: AudioDevice): () => void {
  const startTimeMs = Date.now();
  let startIndex = 0;
  const timer = setInterval(() => {
    const endIndex = ((Date.now() - startTimeMs) * SAMPLE_RATE) / 1000;
    engine.pushAudio(device.id, {
      samples: createToneSamples(startIndex, endIndex, device.channelCount),
      channelCount: device.channelCount,
      sampleRate: SAMPLE_RATE,
      timestampUs: Math.round((startTimeMs + (startIndex * 1000) / SAMPLE_RATE) * 1000),
    });
    startIndex = endIndex;
  }, PUSH_INTERVAL_MS);
  return () => clearInterval(timer);
}
