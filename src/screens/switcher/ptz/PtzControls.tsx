import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { CONSOLE_FONT_SCALE, Text } from '../../../components/Text';
import type { NdiSource } from '../../../domain/ndi/ndi-source';
import { useTally } from '../../../hooks/use-composition';
import { useMeasuredSize, type Size } from '../../../hooks/use-measured-size';
import { useTheme } from '../../../theme/theme';
import { BusSelector } from '../panels/BusSelector';
import { PanelHeader } from '../panels/PanelHeader';
import { JoystickPad } from './JoystickPad';
import { LensControls } from './LensControls';
import { PresetGrid } from './PresetGrid';

const MIN_FULL_LAYOUT_HEIGHT = 260;
const MAX_PAD_WIDTH_FRACTION = 0.42;
/** The header and two rows of presets, with their gaps. */
const MIN_HEADER_AND_PRESETS_HEIGHT = 152;
const CAPTION_HEIGHT = 20;
/** The bus selector and the presets button, with the gap to the pad. */
const MIN_COMPACT_COLUMN_WIDTH = 192;

interface LayoutProps {
  camera: NdiSource;
  size: Size;
  isOnAir: boolean;
}

function FullLayout({ camera, size, isOnAir }: LayoutProps): ReactElement {
  const { tw } = useTheme();
  const diameter = Math.min(
    size.width * MAX_PAD_WIDTH_FRACTION,
    size.height - MIN_HEADER_AND_PRESETS_HEIGHT,
  );
  return (
    <>
      <PanelHeader title={camera.name} />
      <View style={tw('mb-2.5 mt-1 flex-row gap-3')}>
        <JoystickPad diameter={diameter} isOnAir={isOnAir} />
        <LensControls isOnAir={isOnAir} />
      </View>
      <PresetGrid sourceId={camera.id} />
    </>
  );
}

/** In a low panel, the presets and the lens controls take turns beside the pad. */
function CompactLayout({ camera, size, isOnAir }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [showsPresets, setShowsPresets] = useState(false);
  const diameter = Math.min(
    size.width * MAX_PAD_WIDTH_FRACTION,
    size.width - MIN_COMPACT_COLUMN_WIDTH,
    size.height - CAPTION_HEIGHT,
  );
  return (
    <View style={tw('flex-1 flex-row gap-2.5')}>
      <View style={[tw('justify-center gap-1'), { width: diameter }]}>
        <JoystickPad diameter={diameter} isOnAir={isOnAir} />
        <Text
          font="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
          classes="text-center text-xs"
        >
          {camera.name}
        </Text>
      </View>
      <View style={tw('flex-1 gap-1')}>
        <View style={tw('flex-row items-center justify-between')}>
          <BusSelector />
          <IconButton
            icon={LayoutGrid}
            label={t('ndi.ptz.presets')}
            aria-expanded={showsPresets}
            variant={showsPresets ? 'selected' : 'secondary'}
            onPress={() => setShowsPresets(!showsPresets)}
          />
        </View>
        {showsPresets ? (
          <PresetGrid isCompact sourceId={camera.id} />
        ) : (
          <LensControls isOnAir={isOnAir} />
        )}
      </View>
    </View>
  );
}

export function PtzControls({ camera }: { camera: NdiSource }): ReactElement {
  const { tw } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const isOnAir = useTally(camera.id) === 'program';
  const Layout = size.height >= MIN_FULL_LAYOUT_HEIGHT ? FullLayout : CompactLayout;
  return (
    <View onLayout={onLayout} style={tw('flex-1')}>
      {size.width > 0 && <Layout camera={camera} size={size} isOnAir={isOnAir} />}
    </View>
  );
}
