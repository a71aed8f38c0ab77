import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Group from 'lucide-react-native/icons/group';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannel } from '../../../components/audio/use-channel';
import { Icon } from '../../../components/Icon';
import { MenuSheet, type MenuItem } from '../../../components/overlay/MenuSheet';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { MAX_GROUP_COUNT } from '../../../domain/audio/audio-schema';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { getGroupBadge } from '../use-group';
import { GroupSheet } from './GroupSheet';

export function GroupPickerSheet({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { mixer } = useRuntime().services;
  const { channel, name } = useChannel(index);
  const groups = useShow(({ audio }) => audio.groups);
  const isFull = groups.length === MAX_GROUP_COUNT;

  function createChoice(groupId: string | null, title: string): MenuItem {
    const isCurrent = groupId === channel.groupId;
    return {
      title,
      icon: groupId === null ? CircleSlash : Group,
      role: 'radio',
      'aria-checked': isCurrent,
      accessory: isCurrent && <Icon icon={Check} color="accent" />,
      onSelect: () => mixer.updateChannel(index, { groupId }),
    };
  }

  const items: MenuItem[] = [
    ...groups.map((group, groupIndex) =>
      createChoice(
        group.id,
        t('mixer.groups.summary', { ...getGroupBadge(groupIndex), name: group.name }),
      ),
    ),
    createChoice(null, t('mixer.groups.none')),
    {
      title: t('mixer.groups.new'),
      subtitle: isFull ? t('mixer.groups.limit', { limit: MAX_GROUP_COUNT }) : undefined,
      icon: Plus,
      disabled: isFull,
      onSelect: () => openOverlay(<GroupSheet firstChannelIndex={index} />),
    },
  ];
  return <MenuSheet title={t('mixer.groups.pickerTitle', { name })} items={items} />;
}
