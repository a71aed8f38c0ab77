import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChannel } from '../../../components/audio/use-channel';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { ChannelControls, ChannelStatus } from './ChannelControls';
import { EqualizerCurve } from './EqualizerCurve';
import { KnobRow } from './Knob';

interface ChannelCardProps {
  index: number;
  classes?: ClassValue;
}

export function ChannelHeading({ index }: Pick<ChannelCardProps, 'index'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row items-center justify-between gap-2 px-0.5')}>
      <SectionLabel>{t('mixer.channel', { index })}</SectionLabel>
      <ChannelStatus index={index} />
    </View>
  );
}

export function RoutingCard({ index, classes }: ChannelCardProps): ReactElement {
  return (
    <Card classes={['justify-between gap-2 p-3', classes]}>
      <ChannelHeading index={index} />
      <ChannelControls index={index} />
    </Card>
  );
}

export function ProcessingCard({ index, classes }: ChannelCardProps): ReactElement {
  const { tw } = useTheme();
  const { channel } = useChannel(index);
  return (
    <Card classes={['flex-row gap-2 p-3 pl-2', classes]}>
      <View style={[tw('justify-center'), { flex: 3 }]}>
        <KnobRow channel={channel} />
      </View>
      <View style={{ flex: 2 }}>
        <EqualizerCurve channel={channel} classes="flex-1" />
      </View>
    </Card>
  );
}
