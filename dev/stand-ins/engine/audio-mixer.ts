import type { AudioMix } from '../../../src/domain/engine/audio-protocol';
import { createStrip, getPeak, readSamples, type Strip } from './audio-strip';
import { createLoudnessMeter } from './loudness-meter';
import type { SceneState } from './scene-timeline';
import type { FindSource } from './source-registry';
import type { StandInContext } from './stand-in-context';

/** -1 dBFS. Only the meters are limited. */
const LIMITER_CEILING = 0.891;

/** Applies the mix, reads its meters and plays the monitor bus. Returns the master. */
export function startAudioMixer(
  context: StandInContext,
  state: SceneState,
  findSource: FindSource,
): AudioNode {
  const { audioContext } = context;
  const sum = new ChannelMergerNode(audioContext, { numberOfInputs: 2 });
  const master = new GainNode(audioContext);
  const masterMonitor = new GainNode(audioContext, { gain: 0 });
  const soloMonitor = new GainNode(audioContext, { gain: 0 });
  const splitter = new ChannelSplitterNode(audioContext, { numberOfOutputs: 2 });
  const analysers = [0, 1].map(
    (side) => splitter.connect(new AnalyserNode(audioContext), side) as AnalyserNode,
  );
  sum.connect(master).connect(splitter);
  master.connect(masterMonitor).connect(audioContext.destination);
  soloMonitor.connect(audioContext.destination);

  const loudnessMeter = createLoudnessMeter();
  const strips = new Map<number, Strip>();
  let mix: AudioMix = { channels: [], masterGain: 1, transitionId: null };

  function getStrip(index: number): Strip {
    const strip = strips.get(index) ?? createStrip(audioContext, sum, soloMonitor);
    strips.set(index, strip);
    return strip;
  }

  function applyMix(): void {
    strips.forEach((strip, index) => {
      const channel = mix.channels.find((candidate) => candidate.index === index);
      const input = channel && findSource(channel.inputId)?.audioNode;
      strip.update(channel, input, state.transitionPosition);
    });
    const hasSolo = mix.channels.some(({ soloGain }) => soloGain !== undefined);
    master.gain.value = mix.masterGain * (1 - state.fadeAmount);
    masterMonitor.gain.value = mix.isMonitorEnabled && !hasSolo ? 1 : 0;
    soloMonitor.gain.value = mix.isMonitorEnabled ? 1 : 0;
  }

  function reportLevels(): void {
    const sides = analysers.map(readSamples);
    const [left = 0, right = 0] = sides.map(getPeak);
    const limiterGain = Math.min(1, LIMITER_CEILING / Math.max(left, right));
    context.emitEvent({
      type: 'audioLevels',
      channels: mix.channels.map(({ index }) => ({ index, peak: getStrip(index).readPeak() })),
      master: { left: left * limiterGain, right: right * limiterGain },
      limiterGain,
      loudness: loudnessMeter.measureFrame(sides),
    });
  }

  context.onCommand('setAudioMix', (command) => (mix = command.mix));
  context.onCommand('resetLoudness', loudnessMeter.reset);
  context.onFrame(() => {
    reportLevels();
    applyMix();
  });
  return master;
}
