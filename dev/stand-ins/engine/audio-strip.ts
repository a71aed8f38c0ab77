import isEqual from 'fast-deep-equal';
import type { Equalizer, MixChannel } from '../../../src/domain/engine/audio-protocol';

export interface Strip {
  /** Without `channel`, the strip is silent. */
  update(channel: MixChannel | undefined, input: AudioNode | undefined, position: number): void;
  readPeak(): number;
}

export function readSamples(analyser: AnalyserNode): Float32Array {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return samples;
}

export function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** One mono channel. It feeds the two inputs of `master`, and `solo` before its fader. */
export function createStrip(
  audioContext: AudioContext,
  master: ChannelMergerNode,
  solo: AudioNode,
): Strip {
  const delay = new DelayNode(audioContext, { channelCount: 1, channelCountMode: 'explicit' });
  const filtered = new GainNode(audioContext);
  const fader = new GainNode(audioContext, { gain: 0 });
  const soloGain = new GainNode(audioContext, { gain: 0 });
  const left = new GainNode(audioContext);
  const right = new GainNode(audioContext);
  const analyser = new AnalyserNode(audioContext);
  filtered.connect(soloGain).connect(solo);
  filtered.connect(fader).connect(analyser);
  fader.connect(left).connect(master, 0, 0);
  fader.connect(right).connect(master, 0, 1);

  let currentInput: AudioNode | undefined;
  let currentEqualizer: Equalizer | undefined;
  let chain: AudioNode[] = [];

  /** An IIR node cannot change its coefficients, so a new setting replaces the nodes. */
  function connectEqualizer(equalizer: Equalizer | undefined): void {
    const filters = Object.values({ ...equalizer }).map(({ b0, b1, b2, a1, a2 }) =>
      audioContext.createIIRFilter([b0, b1, b2], [1, a1, a2]),
    );
    chain.forEach((node) => node.disconnect());
    chain = [delay, ...filters];
    chain.forEach((node, index) => node.connect(chain[index + 1] ?? filtered));
    currentEqualizer = equalizer;
  }
  connectEqualizer(undefined);

  return {
    readPeak: () => getPeak(readSamples(analyser)),
    update(channel, input, position) {
      if (input !== currentInput) {
        currentInput?.disconnect(delay);
        input?.connect(delay);
        currentInput = input;
      }
      if (!channel) {
        return;
      }
      if (!isEqual(channel.equalizer, currentEqualizer)) {
        connectEqualizer(channel.equalizer);
      }
      delay.delayTime.value = (channel.delayMs ?? 0) / 1000;
      fader.gain.value = channel.fromGain + (channel.toGain - channel.fromGain) * position;
      soloGain.gain.value = channel.soloGain ?? 0;
      left.gain.value = channel.leftGain;
      right.gain.value = channel.rightGain;
    },
  };
}
