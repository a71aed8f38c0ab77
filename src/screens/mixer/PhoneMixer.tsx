import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useChannel } from '../../components/audio/use-channel';
import { Card } from '../../components/Card';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BusMonitor } from '../../components/video/BusMonitor';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { ChannelHeading } from './channel/ChannelCards';
import { ChannelBar } from './channel/ChannelControls';
import { EqualizerCurve } from './channel/EqualizerCurve';
import { KnobRow } from './channel/Knob';
import { MixerNotice } from './MixerNotice';
import { ChannelSheet } from './sheets/ChannelSheet';
import { InputSheet } from './sheets/InputSheet';
import { ChannelStrips } from './strips/ChannelStrips';
import { GroupStrips } from './strips/GroupStrips';
import { MasterStrip } from './strips/MasterStrip';

/** Below this window height, only the channel's sheet has the knobs. */
const MIN_HEIGHT_WITH_KNOBS = 760;

type Bank = 'channels' | 'groups';

function SelectedChannel({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { isLandscape } = useScreenClass();
  const { channel, isFree } = useChannel(index);
  const EditSheet = isFree ? InputSheet : ChannelSheet;
  return (
    <Card classes="flex-1 justify-between gap-1.5 p-2">
      <ChannelHeading index={index} />
      {isLandscape && <EqualizerCurve channel={channel} isCompact classes="flex-1" />}
      <ChannelBar
        index={index}
        label={t('mixer.channelSettings', { index })}
        accessoryIcon={ChevronRight}
        onPress={() => openOverlay(<EditSheet index={index} />)}
      />
    </Card>
  );
}

function KnobCard({ index }: { index: number }): ReactElement {
  const { channel } = useChannel(index);
  return (
    <Card classes="px-1 py-2.5">
      <KnobRow channel={channel} />
    </Card>
  );
}

/** Shows either the channels or the groups beside the master. */
export function PhoneMixer(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const hasKnobCard = useWindowDimensions().height >= MIN_HEIGHT_WITH_KNOBS;
  const [selectedIndex, setSelectedIndex] = useState(1);
  const [bank, setBank] = useState<Bank>('channels');

  const bankPicker = (
    <SegmentedControl<Bank>
      label={t('mixer.bank')}
      options={[
        { value: 'channels', label: t('mixer.channels') },
        { value: 'groups', label: t('mixer.groups.title') },
      ]}
      value={bank}
      onChange={setBank}
    />
  );
  const faders = (
    <View style={tw('flex-1 gap-2')}>
      <MixerNotice />
      <View style={tw('flex-1 flex-row gap-2')}>
        <Card classes="flex-1 p-1.5">
          {bank === 'groups' ? (
            <GroupStrips />
          ) : (
            <ChannelStrips
              hasKnobs={false}
              hasGroupTag={!isLandscape}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          )}
        </Card>
        <MasterStrip />
      </View>
    </View>
  );

  if (isLandscape) {
    return (
      <View style={tw('flex-1 flex-row gap-2 px-2.5 pb-2')}>
        <View style={tw('w-60 gap-2')}>
          <BusMonitor bus="program" isCompact />
          <SelectedChannel index={selectedIndex} />
          {bankPicker}
        </View>
        {faders}
      </View>
    );
  }
  return (
    <View style={tw('flex-1 gap-2 px-2.5 pb-2')}>
      <View style={tw('flex-row gap-2')}>
        <SelectedChannel index={selectedIndex} />
        <BusMonitor bus="program" isCompact classes="w-[39%] self-center" />
      </View>
      {hasKnobCard && <KnobCard index={selectedIndex} />}
      {faders}
      {bankPicker}
    </View>
  );
}
