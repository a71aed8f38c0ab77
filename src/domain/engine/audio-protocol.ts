/** All gains are linear. */
export interface MixChannel {
  /** 1 to 16. */
  index: number;
  inputId: string;
  /** Gains at transition positions 0 and 1. */
  fromGain: number;
  toGain: number;
  /** Pan gains. */
  leftGain: number;
  rightGain: number;
}

export interface AudioMix {
  channels: MixChannel[];
  masterGain: number;
  /** The transition whose position moves each channel from `fromGain` to `toGain`. */
  transitionId: string | null;
}

export type AudioCommand = { type: 'setAudioMix'; mix: AudioMix };

/** Linear peaks since the previous event. Channels are measured before pan and master. */
export interface AudioLevels {
  channels: { index: number; peak: number }[];
  master: { left: number; right: number };
}

export type AudioEvent = { type: 'audioLevels' } & AudioLevels;
