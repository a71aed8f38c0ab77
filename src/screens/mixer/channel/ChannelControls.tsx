import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Headphones from 'lucide-react-native/icons/headphones';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getInputIcon } from '../../../components/audio/input-names';
import { useChannel } from '../../../components/audio/use-channel';
import { Button, IconButton } from '../../../components/Button';
import { Icon, type IconComponent } from '../../../components/Icon';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { canFollowVideo } from '../../../domain/audio/channel-assignment';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { PeakReadout } from '../Readouts';
import { DelaySheet } from '../sheets/DelaySheet';
import { GroupPickerSheet } from '../sheets/GroupPickerSheet';
import { InputSheet } from '../sheets/InputSheet';
import { useGroup } from '../use-group';

interface ChannelProps {
  index: number;
}

interface ChannelBarProps extends ChannelProps {
  label: string;
  accessoryIcon: IconComponent;
  onPress(): void;
}

/** A button that names the channel's input, beside its solo button. */
export function ChannelBar({
  index,
  label,
  accessoryIcon,
  onPress,
}: ChannelBarProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { mixer } = useRuntime().services;
  const { channel, name, isFree, isSoloed } = useChannel(index);
  const icon = useShow((document) => getInputIcon(document, channel.inputRef));
  const color = isFree ? 'on-fill' : 'text';
  return (
    <View style={tw('flex-row gap-2')}>
      <Touchable
        aria-label={label}
        aria-valuetext={name}
        onPress={onPress}
        classes={[
          'h-11 flex-1 flex-row items-center gap-2 rounded-control px-3',
          isFree ? 'bg-accent-fill' : 'bg-control',
        ]}
      >
        <Icon icon={isFree ? Plus : icon} color={color} />
        <Text font="semibold" numberOfLines={1} classes={`flex-1 text-${color}`}>
          {isFree ? t('mixer.inputs.choose') : name}
        </Text>
        <Icon icon={accessoryIcon} color={color} />
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={isSoloed}
        icon={Headphones}
        label={t('mixer.solo')}
        variant={isSoloed ? 'selected' : 'secondary'}
        disabled={isFree}
        accessibilityHint={t(isFree ? 'mixer.needsInput' : 'mixer.soloHint')}
        onPress={() => mixer.toggleSolo(index)}
      />
    </View>
  );
}

/** The channel's peak level, or the reason why it is silent. */
export function ChannelStatus({ index }: ChannelProps): ReactElement {
  const { t } = useTranslation();
  const { isFree, condition } = useChannel(index);
  if (!isFree && !condition) {
    return <PeakReadout key={index} index={index} />;
  }
  return (
    <Text
      font="medium"
      numberOfLines={1}
      classes={[
        'shrink text-xs',
        isFree || condition === 'offProgram' ? 'text-muted' : 'text-warning',
      ]}
    >
      {t(`mixer.conditions.${condition ?? 'free'}`)}
    </Text>
  );
}

/** Input, solo, follow video, delay and group. */
export function ChannelControls({ index }: ChannelProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const { mixer } = useRuntime().services;
  const { channel, isFree } = useChannel(index);
  const { followsVideo, delayMs } = channel;
  const group = useGroup(channel.groupId);
  const freeProps = {
    disabled: isFree,
    accessibilityHint: isFree ? t('mixer.needsInput') : undefined,
  };
  const groupText = group ? t('mixer.groups.summary', { ...group }) : t('mixer.groups.none');

  return (
    <View style={tw('gap-1.5')}>
      <ChannelBar
        index={index}
        label={t('mixer.inputs.title', { index })}
        accessoryIcon={ChevronDown}
        onPress={() => openOverlay(<InputSheet index={index} />)}
      />
      <View style={tw('flex-row gap-2')}>
        <Button
          role="switch"
          aria-checked={followsVideo}
          label={t('mixer.followVideo')}
          variant={followsVideo ? 'selected' : 'secondary'}
          disabled={!canFollowVideo(channel)}
          accessibilityHint={t(
            canFollowVideo(channel) ? 'mixer.followVideoHint' : 'mixer.followVideoUnavailable',
          )}
          onPress={() => mixer.updateChannel(index, { followsVideo: !followsVideo })}
          classes="flex-1 px-2"
        />
        <Button
          {...freeProps}
          icon={Timer}
          label={t('mixer.delay.value', { delayMs })}
          aria-label={t('mixer.delay.label', { delayMs })}
          onPress={() => openOverlay(<DelaySheet index={index} />)}
          classes="min-w-26 px-2"
        />
      </View>
      <Touchable
        {...freeProps}
        aria-label={t('mixer.groups.label', { group: groupText })}
        onPress={() => openOverlay(<GroupPickerSheet index={index} />)}
        classes="h-11 flex-row items-center gap-2 rounded-control bg-control px-3"
      >
        <View
          style={tw(
            'mx-1 h-2.5 w-2.5 rounded-full',
            group ? `bg-${group.color}` : 'border border-muted',
          )}
        />
        <Text font="semibold" numberOfLines={1} classes="flex-1">
          {groupText}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
    </View>
  );
}
