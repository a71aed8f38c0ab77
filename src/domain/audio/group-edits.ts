import { createUniqueName } from '../document/fields';
import { MAX_LEVEL_DB, type AudioGroup, type AudioSettings } from './audio-schema';
import { roundLevel } from './fader-taper';

export interface GroupFields {
  id: string;
  name: string;
  channelIndices: readonly number[];
}

export function findGroup(audio: AudioSettings, groupId: string | null): AudioGroup | undefined {
  return audio.groups.find(({ id }) => id === groupId);
}

/** Creates or renames a group, and makes `channelIndices` its only members. Mutates `audio`. */
export function saveGroup(audio: AudioSettings, { id, name, channelIndices }: GroupFields): void {
  const uniqueName = createUniqueName(
    name,
    audio.groups.filter((other) => other.id !== id),
  );
  const group = findGroup(audio, id);
  if (group) {
    group.name = uniqueName;
  } else {
    audio.groups.push({ id, name: uniqueName, faderDb: 0 });
  }
  for (const channel of audio.channels) {
    if (channelIndices.includes(channel.index)) {
      channel.groupId = id;
    } else if (channel.groupId === id) {
      channel.groupId = null;
    }
  }
}

/** Moves the group's level into its channels' faders, so that none gets louder. Mutates `audio`. */
export function deleteGroup(audio: AudioSettings, groupId: string): void {
  const groupFaderDb = findGroup(audio, groupId)?.faderDb ?? null;
  for (const channel of audio.channels.filter((member) => member.groupId === groupId)) {
    channel.groupId = null;
    channel.faderDb =
      channel.faderDb === null || groupFaderDb === null
        ? null
        : Math.min(roundLevel(channel.faderDb + groupFaderDb), MAX_LEVEL_DB);
  }
  audio.groups = audio.groups.filter(({ id }) => id !== groupId);
}
