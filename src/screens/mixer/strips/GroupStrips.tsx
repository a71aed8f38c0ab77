import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fader } from '../../../components/audio/Fader';
import { LevelText } from '../../../components/audio/LevelText';
import { Icon } from '../../../components/Icon';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MAX_GROUP_COUNT, type AudioGroup } from '../../../domain/audio/audio-schema';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { GroupSheet } from '../sheets/GroupSheet';
import { getGroupBadge, type GroupBadge } from '../use-group';
import { StripHeader } from './StripHeader';

interface GroupStripProps {
  group: AudioGroup;
  badge: GroupBadge;
}

function GroupStrip({ group, badge }: GroupStripProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const openOverlay = useOpenOverlay();
  const { mixer } = useRuntime().services;
  const { id, name, faderDb } = group;
  return (
    <View style={tw('py-px', isPhone ? 'flex-1' : 'w-14')}>
      <StripHeader
        aria-label={t('mixer.groups.edit', { name })}
        onPress={() => openOverlay(<GroupSheet group={group} />)}
        caption={badge.letter}
        captionColor={badge.color}
        name={name}
      />
      <Fader
        owner={t('mixer.groups.named', { name })}
        levelDb={faderDb}
        onChange={(levelDb) => mixer.setGroupFader(id, levelDb)}
        capColor={badge.color}
        hasScale={isPhone}
      />
      <LevelText levelDb={faderDb} classes="my-1.5 text-center" />
    </View>
  );
}

/** The groups' faders, above a button that adds one. */
export function GroupStrips(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const openOverlay = useOpenOverlay();
  const groups = useShow(({ audio }) => audio.groups);
  const isEmpty = groups.length === 0;
  const isFull = groups.length === MAX_GROUP_COUNT;

  return (
    <View style={tw('flex-1')}>
      {!isEmpty && (
        <View style={tw('flex-1 flex-row justify-center')}>
          {groups.map((group, groupIndex) => (
            <GroupStrip key={group.id} group={group} badge={getGroupBadge(groupIndex)} />
          ))}
        </View>
      )}
      <Touchable
        aria-label={t('mixer.groups.new')}
        disabled={isFull}
        onPress={() => openOverlay(<GroupSheet />)}
        classes={[
          'min-h-11 min-w-19 items-center justify-center gap-1.5 rounded-control px-1',
          isEmpty ? 'flex-1 border border-dashed border-border' : 'flex-row bg-control',
        ]}
      >
        {!isFull && <Icon icon={Plus} color={isEmpty ? 'accent' : 'text'} size={16} />}
        <Text font="semibold" classes={isEmpty && 'text-accent'}>
          {isFull
            ? t('mixer.groups.full', { limit: MAX_GROUP_COUNT })
            : t(isPhone ? 'mixer.groups.new' : 'mixer.groups.newShort')}
        </Text>
        {isEmpty && isPhone && (
          <Text classes="px-6 text-center text-muted">{t('mixer.groups.explanation')}</Text>
        )}
      </Touchable>
    </View>
  );
}
