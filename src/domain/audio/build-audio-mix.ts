import type { ShowDocument } from '../document/document-schema';
import type { AudioMix, MixChannel } from '../engine/audio-protocol';
import type { SceneTransition } from '../engine/scene-protocol';
import { getProgramSourceIds } from '../switcher/tally';
import type { AudioChannel } from './audio-schema';
import { convertDbToGain } from './decibels';

/** Constant power: both sides are at -3 dB in the centre. */
function getPanGains(pan: number): Pick<MixChannel, 'leftGain' | 'rightGain'> {
  const angle = ((pan + 1) * Math.PI) / 4;
  return { leftGain: Math.cos(angle), rightGain: Math.sin(angle) };
}

function getChannelGain(
  channel: AudioChannel,
  inputId: string,
  visibleSourceIds: string[],
): number {
  const isSilent = channel.muted || (channel.followsVideo && !visibleSourceIds.includes(inputId));
  return isSilent ? 0 : convertDbToGain(channel.gainDb) * convertDbToGain(channel.faderDb);
}

export function buildAudioMix(
  document: ShowDocument,
  transition: SceneTransition | null,
): AudioMix {
  const fromSourceIds = getProgramSourceIds(
    document,
    transition?.fromId ?? document.programSourceId,
  );
  const toSourceIds = getProgramSourceIds(document, transition?.toId ?? document.programSourceId);

  const channels = document.audio.channels.flatMap((channel) =>
    channel.inputRef === null
      ? []
      : {
          index: channel.index,
          inputId: channel.inputRef,
          fromGain: getChannelGain(channel, channel.inputRef, fromSourceIds),
          toGain: getChannelGain(channel, channel.inputRef, toSourceIds),
          ...getPanGains(channel.pan),
        },
  );
  return {
    channels,
    masterGain: convertDbToGain(document.audio.masterFaderDb),
    transitionId: transition?.id ?? null,
  };
}
