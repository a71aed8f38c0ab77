import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BusMonitor } from '../../components/video/BusMonitor';
import { FRAME_ASPECT_RATIO } from '../../domain/document/video-settings';
import type { Size } from '../../hooks/use-measured-size';
import { useTheme } from '../../theme/theme';
import { MasterMeter } from './MasterMeter';
import { Multiview } from './multiview/Multiview';
import { Panels } from './panels/Panels';
import { TransitionCard } from './transition/TransitionCard';

const GAP = 8;
const MIN_CONTROLS_HEIGHT = 316;
const MONITOR_SIDE_WIDTH = 48;
const LANDSCAPE_TILE_HEIGHT = 106;

interface TabletConsoleProps {
  size: Size;
}

export function TabletConsole({ size }: TabletConsoleProps): ReactElement {
  const { tw } = useTheme();
  const isLandscape = size.width > size.height;
  const multiviewHeight = isLandscape ? LANDSCAPE_TILE_HEIGHT : size.height * 0.27;
  const maxMonitorHeight = size.height - multiviewHeight - MIN_CONTROLS_HEIGHT - 2 * GAP;
  const monitorsWidth = Math.min(
    size.width,
    2 * (maxMonitorHeight * FRAME_ASPECT_RATIO + MONITOR_SIDE_WIDTH) + GAP,
  );

  return (
    <View style={tw('flex-1 gap-2')}>
      <View style={[tw('flex-row gap-2 self-center'), { width: monitorsWidth }]}>
        <MasterMeter />
        <BusMonitor bus="preview" classes="flex-1" />
        <BusMonitor bus="program" classes="flex-1" />
        <View style={tw('w-10')} />
      </View>
      <Multiview area={{ width: size.width, height: multiviewHeight }} gap={GAP} />
      <View style={tw('flex-1 flex-row gap-2')}>
        <View style={tw('flex-1')}>
          <Panels tabPosition="left" />
        </View>
        <TransitionCard classes="w-103" />
      </View>
    </View>
  );
}
