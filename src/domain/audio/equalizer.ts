import type { BiquadCoefficients, Equalizer } from '../engine/audio-protocol';

export type EqualizerBand = keyof Equalizer;
export type EqualizerGainsDb = Record<EqualizerBand, number>;

export const MAX_EQUALIZER_GAIN_DB = 12;
/** A shelf has half of its gain at its frequency, and the mid peak all of it. */
export const EQUALIZER_FREQUENCIES_HZ: Record<EqualizerBand, number> = {
  low: 120,
  mid: 1000,
  high: 8000,
};
/** For a shelf, the steepest slope without overshoot; for the peak, about two octaves. */
export const EQUALIZER_Q = Math.SQRT1_2;

const SAMPLE_RATE_HZ = 48_000;
const IDENTITY: BiquadCoefficients = { b0: 1, b1: 0, b2: 0, a1: 0, a2: 0 };

/** The coefficients of x⁰, x¹ and x². */
type Quadratic = readonly [number, number, number];

/** Returns the band's analog transfer function, with s normalized to the band's frequency. */
function getAnalogPrototype(
  band: EqualizerBand,
  gainDb: number,
): { numerator: Quadratic; denominator: Quadratic } {
  const halfGain = 10 ** (gainDb / 40);
  const damping = Math.sqrt(halfGain) / EQUALIZER_Q;
  switch (band) {
    case 'low':
      return {
        numerator: [halfGain, damping, 1],
        denominator: [1 / halfGain, damping / halfGain, 1],
      };
    case 'mid':
      return {
        numerator: [1, halfGain / EQUALIZER_Q, 1],
        denominator: [1, 1 / (halfGain * EQUALIZER_Q), 1],
      };
    case 'high':
      return {
        numerator: [1, damping, halfGain],
        denominator: [1, damping / halfGain, 1 / halfGain],
      };
  }
}

/** Maps a polynomial in s to one in 1/z, prewarped so that `frequencyHz` is exact. */
function applyBilinearTransform([c0, c1, c2]: Quadratic, frequencyHz: number): Quadratic {
  const warp = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const constant = c0 * warp ** 2;
  const linear = c1 * warp;
  return [constant + linear + c2, 2 * (constant - c2), constant - linear + c2];
}

function buildBand(band: EqualizerBand, gainDb: number): BiquadCoefficients {
  if (Number.isNaN(gainDb) || Math.abs(gainDb) > MAX_EQUALIZER_GAIN_DB) {
    throw new RangeError(`${band} must be within ±${MAX_EQUALIZER_GAIN_DB} dB, received ${gainDb}`);
  }
  if (gainDb === 0) {
    return IDENTITY;
  }
  const { numerator, denominator } = getAnalogPrototype(band, gainDb);
  const [b0, b1, b2] = applyBilinearTransform(numerator, EQUALIZER_FREQUENCIES_HZ[band]);
  const [a0, a1, a2] = applyBilinearTransform(denominator, EQUALIZER_FREQUENCIES_HZ[band]);
  return { b0: b0 / a0, b1: b1 / a0, b2: b2 / a0, a1: a1 / a0, a2: a2 / a0 };
}

/** Returns the low shelf, mid peak and high shelf that the engine runs for `gainsDb`. */
export function buildEqualizer(gainsDb: EqualizerGainsDb): Equalizer {
  return {
    low: buildBand('low', gainsDb.low),
    mid: buildBand('mid', gainsDb.mid),
    high: buildBand('high', gainsDb.high),
  };
}

function getMagnitude([c0, c1, c2]: Quadratic, radiansPerSample: number): number {
  return Math.hypot(
    c0 + c1 * Math.cos(radiansPerSample) + c2 * Math.cos(2 * radiansPerSample),
    c1 * Math.sin(radiansPerSample) + c2 * Math.sin(2 * radiansPerSample),
  );
}

/** Returns the gain of `equalizer` at `frequencyHz`, from 0 to 24,000. */
export function getEqualizerResponseDb(equalizer: Equalizer, frequencyHz: number): number {
  const radiansPerSample = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  let gain = 1;
  for (const { b0, b1, b2, a1, a2 } of [equalizer.low, equalizer.mid, equalizer.high]) {
    gain *=
      getMagnitude([b0, b1, b2], radiansPerSample) / getMagnitude([1, a1, a2], radiansPerSample);
  }
  return 20 * Math.log10(gain);
}
