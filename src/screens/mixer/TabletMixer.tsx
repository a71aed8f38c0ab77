import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { BusMonitor } from '../../components/video/BusMonitor';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { ProcessingCard, RoutingCard } from './channel/ChannelCards';
import { MixerNotice } from './MixerNotice';
import { ChannelStrips } from './strips/ChannelStrips';
import { GroupStrips } from './strips/GroupStrips';
import { MasterStrip } from './strips/MasterStrip';

export function TabletMixer(): ReactElement {
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const [selectedIndex, setSelectedIndex] = useState(1);
  return (
    <View style={tw('flex-1 gap-2 px-3 pb-3')}>
      <View style={tw('flex-row gap-2')}>
        <RoutingCard index={selectedIndex} classes={isLandscape ? 'w-66' : 'flex-1'} />
        {isLandscape && <ProcessingCard index={selectedIndex} classes="flex-1" />}
        <BusMonitor bus="program" classes="w-[341px]" />
      </View>
      {!isLandscape && <ProcessingCard index={selectedIndex} classes="h-40" />}
      <MixerNotice />
      <View style={tw('flex-1 flex-row gap-2')}>
        <Card classes="flex-1 p-1.5">
          <ChannelStrips
            hasKnobs
            hasGroupTag
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        </Card>
        <Card classes="p-1.5">
          <GroupStrips />
        </Card>
        <MasterStrip />
      </View>
    </View>
  );
}
