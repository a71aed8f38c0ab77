import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChannel } from '../../../components/audio/use-channel';
import { Sheet } from '../../../components/overlay/Sheet';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { ChannelControls, ChannelStatus } from '../channel/ChannelControls';
import { EqualizerCurve } from '../channel/EqualizerCurve';
import { KnobRow } from '../channel/Knob';

/** On a phone, everything that a tablet shows above its strips. */
export function ChannelSheet({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const { channel } = useChannel(index);
  return (
    <Sheet title={t('mixer.channel', { index })} width="wide">
      <View style={tw('gap-4', isLandscape && 'flex-row')}>
        <View style={tw('gap-3', isLandscape && 'flex-1')}>
          <ChannelControls index={index} />
          <ChannelStatus index={index} />
        </View>
        <View style={tw('gap-4', isLandscape && 'flex-1')}>
          <EqualizerCurve channel={channel} classes="h-28" />
          <KnobRow channel={channel} />
        </View>
      </View>
    </Sheet>
  );
}
