import type { ShowDocument } from '../document/document-schema';
import type { AudioMix, MixChannel } from '../engine/audio-protocol';
import type { SceneTransition } from '../engine/scene-protocol';
import { getProgramSourceIds } from '../switcher/tally';
import { MAX_LEVEL_DB, type AudioChannel, type AudioSettings } from './audio-schema';
import { convertDbToGain } from './decibels';
import { parseInputRef } from './device-input';
import { buildEqualizer } from './equalizer';
import { findGroup } from './group-edits';

/** The engine refuses more. */
const MAX_ENGINE_GAIN = 100;

export interface MixInputs {
  document: ShowDocument;
  transition: SceneTransition | null;
  soloIndices: readonly number[];
  isMonitorEnabled: boolean;
  /** Delays the microphone and USB inputs of a show that has phones. */
  phoneLatencyMs: number;
}

/** Constant power: both sides are at -3 dB in the centre. */
function getPanGains(pan: number): Pick<MixChannel, 'leftGain' | 'rightGain'> {
  const angle = ((pan + 1) * Math.PI) / 4;
  return { leftGain: Math.cos(angle), rightGain: Math.sin(angle) };
}

/**
 * Returns the linear gain before the master. With the master, which the engine applies after the
 * channel's meter, it is gain + fader + group + master, capped at `MAX_LEVEL_DB`.
 */
function getChannelGain(audio: AudioSettings, channel: AudioChannel): number {
  const group = findGroup(audio, channel.groupId);
  const gain =
    convertDbToGain(channel.gainDb) *
    convertDbToGain(channel.faderDb) *
    (group ? convertDbToGain(group.faderDb) : 1);
  const maxGain = convertDbToGain(MAX_LEVEL_DB) / convertDbToGain(audio.masterFaderDb);
  return channel.muted ? 0 : Math.min(gain, maxGain, MAX_ENGINE_GAIN);
}

/** Returns the delay that keeps `channel` in step with the phones, before the channel's own. */
export function getAutomaticDelayMs(
  { sources }: ShowDocument,
  { inputRef }: AudioChannel,
  phoneLatencyMs: number,
): number {
  const hasPhones = sources.some(({ kind }) => kind === 'camera');
  return hasPhones && parseInputRef(inputRef) ? phoneLatencyMs : 0;
}

export function buildAudioMix(inputs: MixInputs): AudioMix {
  const { document, transition, soloIndices, isMonitorEnabled, phoneLatencyMs } = inputs;
  const { audio, programSourceId } = document;
  const fromSourceIds = getProgramSourceIds(document, transition?.fromId ?? programSourceId);
  const toSourceIds = getProgramSourceIds(document, transition?.toId ?? programSourceId);

  function buildChannel(channel: AudioChannel, inputId: string): MixChannel {
    const getGain = (visibleSourceIds: string[]): number =>
      channel.followsVideo && !visibleSourceIds.includes(inputId)
        ? 0
        : getChannelGain(audio, channel);
    return {
      index: channel.index,
      inputId,
      fromGain: getGain(fromSourceIds),
      toGain: getGain(toSourceIds),
      ...getPanGains(channel.pan),
      equalizer: buildEqualizer({ low: channel.eqLow, mid: channel.eqMid, high: channel.eqHigh }),
      delayMs: getAutomaticDelayMs(document, channel, phoneLatencyMs) + channel.delayMs,
      ...(soloIndices.includes(channel.index) && { soloGain: convertDbToGain(channel.gainDb) }),
    };
  }

  return {
    channels: audio.channels.flatMap((channel) =>
      channel.inputRef === null ? [] : buildChannel(channel, channel.inputRef),
    ),
    masterGain: convertDbToGain(audio.masterFaderDb),
    transitionId: transition?.id ?? null,
    isMonitorEnabled,
  };
}
