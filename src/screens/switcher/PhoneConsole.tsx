import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BusMonitor } from '../../components/video/BusMonitor';
import { FRAME_ASPECT_RATIO } from '../../domain/document/video-settings';
import type { Size } from '../../hooks/use-measured-size';
import { useTheme } from '../../theme/theme';
import { Multiview } from './multiview/Multiview';
import { Panels } from './panels/Panels';
import { TakeButtons } from './transition/TakeButtons';
import { TBar } from './transition/TBar';

const GAP = 6;

interface PhoneConsoleProps {
  size: Size;
}

/** Preview takes one of three columns and Program two, above two rows of tiles. */
function Pictures({ width }: { width: number }): ReactElement {
  const { tw } = useTheme();
  const columnWidth = (width - 2 * GAP) / 3;
  return (
    <View style={{ width, gap: GAP }}>
      <View style={[tw('flex-row'), { gap: GAP }]}>
        <View style={{ width: columnWidth, gap: GAP }}>
          <BusMonitor bus="preview" isCompact />
        </View>
        <BusMonitor bus="program" classes="flex-1" />
      </View>
      <Multiview area={{ width, height: (2 * columnWidth) / FRAME_ASPECT_RATIO + GAP }} gap={GAP} />
    </View>
  );
}

export function PhoneConsole({ size }: PhoneConsoleProps): ReactElement {
  const { tw } = useTheme();
  if (size.width > size.height) {
    return (
      <View style={tw('flex-1 flex-row gap-2')}>
        <View style={tw('gap-1.5')}>
          <Pictures width={size.width * 0.42} />
          <TakeButtons classes="flex-1" />
        </View>
        <TBar isVertical />
        <View style={tw('flex-1')}>
          <Panels tabPosition="bottom" />
        </View>
      </View>
    );
  }
  return (
    <View style={tw('flex-1 gap-2')}>
      <Pictures width={size.width} />
      <Panels tabPosition="bottom">
        <TBar isVertical={false} />
        <TakeButtons classes="h-17" />
      </Panels>
    </View>
  );
}
