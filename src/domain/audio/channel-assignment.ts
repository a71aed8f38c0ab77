import type { Source } from '../source/source-schema';
import { CHANNEL_COUNT, type AudioChannel, type AudioSettings } from './audio-schema';

function createFreeChannel(index: number): AudioChannel {
  return {
    index,
    inputRef: null,
    gainDb: 0,
    faderDb: null,
    pan: 0,
    eqLow: 0,
    eqMid: 0,
    eqHigh: 0,
    muted: false,
    groupId: null,
    followsVideo: false,
    delayMs: 0,
  };
}

export function createAudioSettings(): AudioSettings {
  const channels = Array.from({ length: CHANNEL_COUNT }, (_, offset) =>
    createFreeChannel(offset + 1),
  );
  return { channels, groups: [], masterFaderDb: 0 };
}

/** Gives a source with sound the next free channel, if it has none. Mutates `audio`. */
export function assignChannel(audio: AudioSettings, source: Source): void {
  const channel = audio.channels.find(({ inputRef }) => inputRef === null);
  const isAssigned = audio.channels.some(({ inputRef }) => inputRef === source.id);
  if (channel && !isAssigned && source.kind === 'media' && source.hasAudio) {
    Object.assign(channel, { inputRef: source.id, faderDb: 0, followsVideo: true });
  }
}

/** Frees the channels of `inputRef`. Mutates `audio`. */
export function releaseChannels(audio: AudioSettings, inputRef: string): void {
  for (const channel of audio.channels) {
    if (channel.inputRef === inputRef) {
      Object.assign(channel, createFreeChannel(channel.index));
    }
  }
}
