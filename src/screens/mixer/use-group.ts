import type { AudioGroup } from '../../domain/audio/audio-schema';
import { useShow } from '../../hooks/use-runtime';

/** One for each of the `MAX_GROUP_COUNT` groups, in their order. */
const GROUP_BADGES = [
  { letter: 'A', color: 'group-a' },
  { letter: 'B', color: 'group-b' },
  { letter: 'C', color: 'group-c' },
  { letter: 'D', color: 'group-d' },
] as const;

export type GroupBadge = (typeof GROUP_BADGES)[number];

export function getGroupBadge(groupIndex: number): GroupBadge {
  return GROUP_BADGES[groupIndex] ?? GROUP_BADGES[0];
}

/** Returns a group's name and badge, or null. Moving its fader does not re-render the caller. */
export function useGroup(groupId: string | null): (GroupBadge & Pick<AudioGroup, 'name'>) | null {
  const groupIndex = useShow(({ audio }) => audio.groups.findIndex(({ id }) => id === groupId));
  const name = useShow(({ audio }) => audio.groups[groupIndex]?.name);
  return name === undefined ? null : { name, ...getGroupBadge(groupIndex) };
}
