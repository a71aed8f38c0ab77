/** H(z) = (b0 + b1/z + b2/z²) / (1 + a1/z + a2/z²) at 48 kHz. Each value is -16 to 16. */
export interface BiquadCoefficients {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

/** Three filters in series, from `buildEqualizer`. The engine refuses an unstable one. */
export interface Equalizer {
  low: BiquadCoefficients;
  mid: BiquadCoefficients;
  high: BiquadCoefficients;
}

/** All gains are linear. The engine ramps every change over one frame. */
export interface MixChannel {
  /** 1 to 16, each at most once in a mix. */
  index: number;
  /** An input that is unknown, paused or starved is silent. */
  inputId: string;
  /** Gains at transition positions 0 and 1, from 0 to 100. */
  fromGain: number;
  toGain: number;
  /** Pan gains, from 0 to 1. */
  leftGain: number;
  rightGain: number;
  /** Flat if omitted. */
  equalizer?: Equalizer;
  /** 0 to 1000; 0 if omitted. */
  delayMs?: number;
  /**
   * Solos the channel at this gain, from 0 to 100; omit it otherwise. The monitor bus gets the
   * channel after delay, equalizer and pan, regardless of `fromGain`, `toGain` and `masterGain`.
   */
  soloGain?: number;
}

export interface AudioMix {
  channels: MixChannel[];
  /** 0 to 100. Fade to black multiplies it, and the -1 dBFS limiter follows it. */
  masterGain: number;
  /** The transition whose position moves each channel from `fromGain` to `toGain`. */
  transitionId: string | null;
  /** Plays the soloed channels, or else the master, on the device. False if omitted. */
  isMonitorEnabled?: boolean;
}

export type AudioCommand =
  | { type: 'setAudioMix'; mix: AudioMix }
  /** Restarts all loudness measurements. */
  | { type: 'resetLoudness' };

/** EBU R 128 loudness of the output. A value is null below -70 LUFS. */
export interface Loudness {
  /** The last 400 ms. */
  momentaryLufs: number | null;
  /** The last 3 s. */
  shortTermLufs: number | null;
  /** Gated, since the engine started or the last `resetLoudness`. */
  integratedLufs: number | null;
}

/** Linear peaks since the previous event. Sent 30 times a second, or 25 times at 25 fps. */
export interface AudioLevels {
  /** Measured after equalizer and gain, before pan and master. A peak can exceed 1. */
  channels: { index: number; peak: number }[];
  /** Measured after the limiter, so at most -1 dBFS. */
  master: { left: number; right: number };
  /** The limiter's lowest linear gain; 1 while it is idle. An engine without one omits it. */
  limiterGain?: number;
  /** An engine that does not measure loudness omits it. */
  loudness?: Loudness;
}

export type AudioEvent = { type: 'audioLevels' } & AudioLevels;
