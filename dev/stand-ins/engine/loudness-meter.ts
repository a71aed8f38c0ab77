import type { Loudness } from '../../../src/domain/engine/audio-protocol';

const MOMENTARY_FRAME_COUNT = 12;
const SHORT_TERM_FRAME_COUNT = 90;
const MIN_LOUDNESS_LUFS = -70;

export interface LoudnessMeter {
  /** Takes the left and right samples of one frame. */
  measureFrame(sides: Float32Array[]): Loudness;
  reset(): void;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getLufs(meanPower: number): number | null {
  const lufs = 10 * Math.log10(meanPower);
  return lufs >= MIN_LOUDNESS_LUFS ? lufs : null;
}

/** Approximates loudness by plain power, without the weighting and relative gate of R 128. */
export function createLoudnessMeter(): LoudnessMeter {
  let recentPowers: number[] = [];
  let total = { power: 0, frameCount: 0 };
  const getRecentLufs = (frameCount: number): number | null =>
    getLufs(sum(recentPowers.slice(-frameCount)) / frameCount);

  return {
    measureFrame(sides) {
      const power = sum(
        sides.map(
          (samples) => samples.reduce((all, sample) => all + sample ** 2, 0) / samples.length,
        ),
      );
      recentPowers = [...recentPowers, power].slice(-SHORT_TERM_FRAME_COUNT);
      if (getLufs(power) !== null) {
        total = { power: total.power + power, frameCount: total.frameCount + 1 };
      }
      return {
        momentaryLufs: getRecentLufs(MOMENTARY_FRAME_COUNT),
        shortTermLufs: getRecentLufs(SHORT_TERM_FRAME_COUNT),
        integratedLufs: getLufs(total.power / total.frameCount),
      };
    },
    reset() {
      recentPowers = [];
      total = { power: 0, frameCount: 0 };
    },
  };
}
