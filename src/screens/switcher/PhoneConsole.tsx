import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '../../hooks/use-measured-size';
import { useShow } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import {
  getColumnWidth,
  getLandscapePhoneGrid,
  getPortraitPhoneGeometry,
  PHONE_GAP,
  type TileGrid,
} from './console-geometry';
import { KeyButton } from './key/KeyButton';
import { PreviewMonitor, ProgramMonitor } from './monitors/Monitors';
import { AllSourcesButton } from './multiview/AllSourcesButton';
import { Multiview } from './multiview/Multiview';
import { Panels } from './panels/Panels';
import { FadeToBlackButton } from './transition/FadeToBlackButton';
import { TakeButtons } from './transition/TakeButtons';
import { TBar } from './transition/TBar';

interface PhoneConsoleProps {
  size: Size;
}

/**
 * Preview and DSK take one of three columns and Program two. Four tiles stay under Program, and
 * two buttons of the Switch panel move into the column that they leave free.
 */
function MonitorsAndTiles({ grid }: { grid: TileGrid }): ReactElement {
  const { tw } = useTheme();
  const hasFourTiles = useShow(({ multiview }) => multiview.tiles.length === 4);
  const { width, gap } = grid;
  const columnStyle = { width: getColumnWidth(width, 3, gap), gap };
  return (
    <View style={{ width, gap }}>
      <View style={[tw('flex-row'), { gap }]}>
        <View style={columnStyle}>
          <PreviewMonitor isCompact />
          <KeyButton classes="flex-1 rounded-video" />
        </View>
        <ProgramMonitor classes="flex-1" />
      </View>
      {hasFourTiles ? (
        <View style={[tw('flex-row'), { gap }]}>
          <View style={columnStyle}>
            <AllSourcesButton isStacked />
            <FadeToBlackButton isStacked />
          </View>
          <Multiview grid={{ columnCount: 2, width: width - columnStyle.width - gap, gap }} />
        </View>
      ) : (
        <Multiview grid={grid} />
      )}
    </View>
  );
}

export function PhoneConsole({ size }: PhoneConsoleProps): ReactElement {
  const { tw } = useTheme();
  const tileCount = useShow(({ multiview }) => multiview.tiles.length);

  if (size.width > size.height) {
    return (
      <View style={tw('flex-1 flex-row gap-2')}>
        <View style={{ gap: PHONE_GAP }}>
          <MonitorsAndTiles grid={getLandscapePhoneGrid(size, tileCount)} />
          <TakeButtons classes="flex-1" />
        </View>
        <TBar isVertical classes="w-14 bg-surface" />
        <View style={tw('flex-1')}>
          <Panels tabPosition="bottom" />
        </View>
      </View>
    );
  }

  const { grid, takeLayout } = getPortraitPhoneGeometry(size, tileCount);
  const isInline = takeLayout === 'inline';
  return (
    <View style={tw('flex-1 gap-2')}>
      <MonitorsAndTiles grid={grid} />
      <Panels tabPosition="bottom">
        <View style={tw('gap-2', isInline && 'flex-row')}>
          <TBar isVertical={false} classes={['h-13 bg-surface', isInline && 'flex-1']} />
          <TakeButtons classes={isInline ? 'flex-1' : 'h-17'} />
        </View>
      </Panels>
    </View>
  );
}
