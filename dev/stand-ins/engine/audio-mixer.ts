import type { AudioMix } from '../../../src/domain/engine/audio-protocol';
import type { SceneState } from './scene-timeline';
import type { FindSource } from './source-registry';
import type { StandInContext } from './stand-in-context';

interface Strip {
  input?: AudioNode;
  gain: GainNode;
  analyser: AnalyserNode;
}

function readPeak(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Applies the mix's gains and reads its meters. Returns the master. */
export function startAudioMixer(
  context: StandInContext,
  state: SceneState,
  findSource: FindSource,
): AudioNode {
  const { audioContext } = context;
  const master = new GainNode(audioContext);
  const masterAnalyser = master.connect(new AnalyserNode(audioContext)) as AnalyserNode;
  const strips = new Map<number, Strip>();
  let mix: AudioMix = { channels: [], masterGain: 1, transitionId: null };

  function getStrip(index: number): Strip {
    const existingStrip = strips.get(index);
    if (existingStrip) {
      return existingStrip;
    }
    const strip = { gain: new GainNode(audioContext), analyser: new AnalyserNode(audioContext) };
    strip.gain
      .connect(strip.analyser)
      .connect(new GainNode(audioContext, { gain: Math.SQRT1_2 }))
      .connect(master);
    strips.set(index, strip);
    return strip;
  }

  function updateStrip(strip: Strip, index: number): void {
    const channel = mix.channels.find((candidate) => candidate.index === index);
    const input = channel && findSource(channel.inputId)?.audioNode;
    if (input !== strip.input) {
      strip.input?.disconnect(strip.gain);
      input?.connect(strip.gain);
      strip.input = input;
    }
    strip.gain.gain.value = channel
      ? channel.fromGain + (channel.toGain - channel.fromGain) * state.transitionPosition
      : 0;
  }

  context.onCommand('setAudioMix', (command) => (mix = command.mix));
  context.onFrame(() => {
    const channels = mix.channels.map(({ index }) => ({
      index,
      peak: readPeak(getStrip(index).analyser),
    }));
    strips.forEach(updateStrip);
    master.gain.value = mix.masterGain * (1 - state.fadeAmount);
    const masterPeak = readPeak(masterAnalyser);
    context.emitEvent({
      type: 'audioLevels',
      channels,
      master: { left: masterPeak, right: masterPeak },
    });
  });
  return master;
}
