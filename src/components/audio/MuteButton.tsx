import type { ClassValue } from 'clsx';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AudioChannel } from '../../domain/audio/audio-schema';
import { useRuntime } from '../../hooks/use-runtime';
import { Icon } from '../Icon';
import { LiveButton } from '../LiveButton';

interface MuteButtonProps {
  channel: AudioChannel;
  classes?: ClassValue;
}

export function MuteButton({ channel: { index, muted }, classes }: MuteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mixer } = useRuntime().services;
  return (
    <LiveButton
      role="switch"
      aria-checked={muted}
      label={t('mixer.mute', { index })}
      onTap={() => mixer.updateChannel(index, { muted: !muted })}
      classes={[
        'h-11 w-11 items-center justify-center rounded-control',
        muted ? 'bg-caution' : 'bg-control',
        classes,
      ]}
    >
      <Icon icon={muted ? VolumeX : Volume2} color={muted ? 'on-key' : 'text'} />
    </LiveButton>
  );
}
