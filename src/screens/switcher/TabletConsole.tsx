import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import type { Size } from '../../hooks/use-measured-size';
import { useShow } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import {
  getColumnWidth,
  getLandscapeTabletGeometry,
  getPortraitTabletGrid,
  TABLET_GAP,
} from './console-geometry';
import { MasterMeter } from './MasterMeter';
import { PreviewMonitor, ProgramMonitor } from './monitors/Monitors';
import { MonitorTools } from './monitors/MonitorTools';
import { Multiview } from './multiview/Multiview';
import { Panels } from './panels/Panels';
import { TransitionCard, WideTransitionCard } from './transition/TransitionCard';
import { ControlWheel } from './wheel/ControlWheel';

/** Shares of the console's width. */
const TRANSITION_FRACTION = 0.355;
const WHEEL_FRACTIONS = { landscape: 0.25, portrait: 0.37 };

interface TabletConsoleProps {
  size: Size;
}

/** Equal monitors between the meter and the tools, above the tiles. */
function LandscapeMonitorsAndTiles({ size }: TabletConsoleProps): ReactElement {
  const { tw } = useTheme();
  const tileCount = useShow(({ multiview }) => multiview.tiles.length);
  const { monitorsWidth, grid } = getLandscapeTabletGeometry(size, tileCount);
  const areTilesUnderMonitors = grid.width === monitorsWidth;
  return (
    <>
      <View style={tw('flex-row justify-center gap-2')}>
        <View style={tw('w-11 flex-row justify-end')}>
          <MasterMeter />
        </View>
        <View style={[tw('gap-2'), { width: monitorsWidth }]}>
          <View style={tw('flex-row gap-2')}>
            <PreviewMonitor classes="flex-1" />
            <ProgramMonitor classes="flex-1" />
          </View>
          {areTilesUnderMonitors && <Multiview grid={grid} />}
        </View>
        <MonitorTools />
      </View>
      {!areTilesUnderMonitors && <Multiview grid={grid} />}
    </>
  );
}

/** Program takes two of three columns; Preview shares the third with the meter and the tools. */
function PortraitMonitorsAndTiles({ size }: TabletConsoleProps): ReactElement {
  const { tw } = useTheme();
  const tileCount = useShow(({ multiview }) => multiview.tiles.length);
  return (
    <>
      <View style={tw('flex-row gap-2')}>
        <View style={[tw('gap-2'), { width: getColumnWidth(size.width, 3, TABLET_GAP) }]}>
          <PreviewMonitor />
          <View style={tw('flex-1 flex-row gap-1')}>
            <MonitorTools hasLabels />
            <MasterMeter />
          </View>
        </View>
        <ProgramMonitor classes="flex-1" />
      </View>
      <Multiview grid={getPortraitTabletGrid(size, tileCount)} />
    </>
  );
}

export function TabletConsole({ size }: TabletConsoleProps): ReactElement {
  const { tw } = useTheme();
  const isLandscape = size.width > size.height;
  const wheelWidth = size.width * WHEEL_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];

  return (
    <View style={tw('flex-1 gap-2')}>
      {isLandscape ? (
        <LandscapeMonitorsAndTiles size={size} />
      ) : (
        <PortraitMonitorsAndTiles size={size} />
      )}
      {/* Upright, this row takes the free height up to its limit, and the transition card the rest. */}
      <View style={tw('flex-row gap-2', isLandscape ? 'flex-1' : 'max-h-105 flex-100')}>
        <View style={tw('flex-1')}>
          <Panels tabPosition="left" />
        </View>
        <Card classes="p-3.5" style={{ width: wheelWidth }}>
          <ControlWheel />
        </Card>
        {isLandscape && <TransitionCard width={size.width * TRANSITION_FRACTION} />}
      </View>
      {!isLandscape && <WideTransitionCard />}
    </View>
  );
}
