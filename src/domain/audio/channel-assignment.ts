import type { ShowDocument } from '../document/document-schema';
import type { Source } from '../source/source-schema';
import { CHANNEL_COUNT, type AudioChannel, type AudioSettings } from './audio-schema';
import { formatInputRef, listDeviceInputs, parseInputRef, type AudioDevice } from './device-input';

/** More would fill the mixer with the unused inputs of a large interface. */
const ASSIGNED_USB_INPUT_COUNT = 2;

interface AssignmentOptions {
  isOutputRunning: boolean;
}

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
  return { channels, groups: [], masterFaderDb: 0, knownDeviceIds: [] };
}

export function hasSound(source: Source): boolean {
  return source.kind === 'media' ? source.hasAudio : ['ndi', 'camera'].includes(source.kind);
}

function isClipInput({ sources }: ShowDocument, inputRef: string): boolean {
  return sources.some(({ id, kind }) => id === inputRef && kind === 'media');
}

function hasLiveChannel(document: ShowDocument): boolean {
  return document.audio.channels.some(
    ({ inputRef }) => inputRef !== null && !isClipInput(document, inputRef),
  );
}

function fillFreeChannel(
  audio: AudioSettings,
  fields: Pick<AudioChannel, 'inputRef' | 'muted' | 'followsVideo'>,
): void {
  const channel = audio.channels.find(({ inputRef }) => inputRef === null);
  const isAssigned = audio.channels.some(({ inputRef }) => inputRef === fields.inputRef);
  if (channel && !isAssigned) {
    Object.assign(channel, createFreeChannel(channel.index), { faderDb: 0 }, fields);
  }
}

/**
 * Gives a source with sound the next free channel, if it has none. A clip follows video. A camera
 * is on only if it is the first live sound and no output runs. Mutates `document`.
 */
export function assignChannel(
  document: ShowDocument,
  source: Source,
  { isOutputRunning }: AssignmentOptions,
): void {
  if (hasSound(source)) {
    const followsVideo = source.kind === 'media';
    const muted = !followsVideo && (isOutputRunning || hasLiveChannel(document));
    fillFreeChannel(document.audio, { inputRef: source.id, muted, followsVideo });
  }
}

/** Gives the first inputs of a new USB interface the next free channels. Mutates `audio`. */
export function assignDeviceChannels(
  audio: AudioSettings,
  device: AudioDevice,
  { isOutputRunning }: AssignmentOptions,
): void {
  audio.knownDeviceIds.push(device.id);
  for (const input of listDeviceInputs(device).slice(0, ASSIGNED_USB_INPUT_COUNT)) {
    const inputRef = formatInputRef(input);
    fillFreeChannel(audio, { inputRef, muted: isOutputRunning, followsVideo: false });
  }
}

/**
 * Applies the operator's choice of an input; null frees the channel. A channel in use keeps its
 * settings. While an output runs, a live input arrives muted. Mutates `document`.
 */
export function setChannelInput(
  document: ShowDocument,
  index: number,
  inputRef: string | null,
  { isOutputRunning }: AssignmentOptions,
): void {
  const channel = getChannel(document.audio, index);
  if (inputRef === null) {
    Object.assign(channel, createFreeChannel(index));
  } else if (inputRef !== channel.inputRef) {
    const followsVideo = isClipInput(document, inputRef);
    Object.assign(channel, {
      inputRef,
      followsVideo,
      faderDb: channel.inputRef === null ? 0 : channel.faderDb,
      muted: channel.muted || (isOutputRunning && !followsVideo),
    });
  }
}

/** Only a source has a picture that its sound can follow. */
export function canFollowVideo({ inputRef }: AudioChannel): boolean {
  return inputRef !== null && parseInputRef(inputRef) === null;
}

/** `index` counts from 1. */
export function getChannel(audio: AudioSettings, index: number): AudioChannel {
  const channel = audio.channels.find((candidate) => candidate.index === index);
  if (!channel) {
    throw new RangeError(`index must be between 1 and ${CHANNEL_COUNT}, received ${index}`);
  }
  return channel;
}

/** Frees the channels of `inputRef`. Mutates `audio`. */
export function releaseChannels(audio: AudioSettings, inputRef: string): void {
  for (const channel of audio.channels) {
    if (channel.inputRef === inputRef) {
      Object.assign(channel, createFreeChannel(channel.index));
    }
  }
}
