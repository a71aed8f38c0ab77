import Headphones from 'lucide-react-native/icons/headphones';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fader } from '../../../components/audio/Fader';
import { LevelText } from '../../../components/audio/LevelText';
import { ChannelMeter } from '../../../components/audio/Meters';
import { MuteButton } from '../../../components/audio/MuteButton';
import { useChannel } from '../../../components/audio/use-channel';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { AudioChannel } from '../../../domain/audio/audio-schema';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { EqualizerCurve } from '../channel/EqualizerCurve';
import { Knob } from '../channel/Knob';
import { GroupPickerSheet } from '../sheets/GroupPickerSheet';
import { InputSheet } from '../sheets/InputSheet';
import { useGroup } from '../use-group';
import { StripHeader } from './StripHeader';

function GroupTag({ channel: { index, groupId } }: { channel: AudioChannel }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const group = useGroup(groupId);
  return (
    <Touchable
      aria-label={t('mixer.groups.ofChannel', { index })}
      aria-valuetext={group?.name ?? t('mixer.groups.none')}
      onPress={() => openOverlay(<GroupPickerSheet index={index} />)}
      classes="h-11 items-center justify-center"
    >
      <View
        style={tw(
          'h-6 w-10 items-center justify-center rounded-full',
          group ? `bg-${group.color} bg-opacity-20` : 'bg-control',
        )}
      >
        <Text
          font="semibold"
          allowFontScaling={false}
          classes={`text-xs text-${group?.color ?? 'muted'}`}
        >
          {group?.letter ?? '–'}
        </Text>
      </View>
    </Touchable>
  );
}

export interface StripOptions {
  hasKnobs: boolean;
  hasGroupTag: boolean;
  onSelect(index: number): void;
}

interface ChannelStripProps extends StripOptions {
  index: number;
  width: number;
  isSelected: boolean;
}

export const ChannelStrip = memo(function ChannelStripView({
  index,
  width,
  isSelected,
  hasKnobs,
  hasGroupTag,
  onSelect,
}: ChannelStripProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const { mixer } = useRuntime().services;
  const { channel, name, isFree, isSoloed, condition } = useChannel(index);
  const selectStrip = (): void => onSelect(index);

  function chooseInput(): void {
    selectStrip();
    openOverlay(<InputSheet index={index} />);
  }

  return (
    <View
      style={[
        tw(
          'rounded-control border',
          isSelected ? 'border-accent bg-accent-soft' : 'border-transparent',
        ),
        { width },
      ]}
    >
      <StripHeader
        role="tab"
        aria-label={t('mixer.namedChannel', { index, name })}
        aria-selected={isSelected}
        onPress={selectStrip}
        caption={String(index)}
        captionColor="muted"
        name={name}
        nameColor={isFree ? 'muted' : 'text'}
        badge={
          <>
            {channel.followsVideo && (
              <Icon icon={Link} size={11} color={condition ? 'muted' : 'success'} />
            )}
            {isSoloed && <Icon icon={Headphones} size={12} color="accent" />}
          </>
        }
      />
      <View style={tw('flex-1', isFree && 'opacity-30')}>
        {hasKnobs && (
          <>
            <Knob channel={channel} name="gainDb" isCompact onAdjust={selectStrip} />
            <Touchable accessible={false} focusable={false} role="none" onPress={selectStrip}>
              <EqualizerCurve channel={channel} isCompact classes="mx-1.5 h-6" />
            </Touchable>
            <Knob channel={channel} name="pan" isCompact onAdjust={selectStrip} />
          </>
        )}
        <Fader
          owner={t('mixer.channel', { index })}
          levelDb={channel.faderDb}
          onChange={(faderDb) => mixer.updateChannel(index, { faderDb })}
          disabledReason={isFree ? t('mixer.needsInput') : undefined}
          meter={<ChannelMeter index={index} />}
        />
        <LevelText levelDb={channel.faderDb} condition={condition} classes="my-1.5 text-center" />
      </View>
      {isFree ? (
        <IconButton
          icon={Plus}
          label={t('mixer.inputs.add', { index })}
          onPress={chooseInput}
          classes={[
            'self-center border border-dashed border-border',
            hasGroupTag ? 'mb-11' : 'mb-1',
          ]}
        />
      ) : (
        <MuteButton channel={channel} classes={['self-center', !hasGroupTag && 'mb-1']} />
      )}
      {hasGroupTag && !isFree && <GroupTag channel={channel} />}
    </View>
  );
});
