import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DragHint } from '../../../components/layout/DragHint';
import { Sheet } from '../../../components/overlay/Sheet';
import { VideoFrame } from '../../../components/video/VideoFrame';
import { findLayout } from '../../../domain/layout/layout-edits';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useTally } from '../../../hooks/use-composition';
import { useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { LayerBar } from './LayerBar';
import { LiveLayerOverlay } from './LiveLayerOverlay';
import { useLayerSelection } from './use-layer-selection';

function LayerControls({ layout }: { layout: Layout }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const tally = useTally(layout.id);
  const [selectedLayer] = useLayerSelection(layout);
  return (
    <View style={tw('gap-2.5')}>
      <VideoFrame feed={layout.id} tally={tally} classes={isLandscape && 'w-4/5 self-center'}>
        <LiveLayerOverlay layout={layout} />
      </VideoFrame>
      <DragHint
        hasSelection={selectedLayer !== undefined}
        warning={tally === 'program' ? t('layouts.onAirNow') : undefined}
      />
      <LayerBar layout={layout} />
    </View>
  );
}

/** Shows Preview's layout larger, where the Preview monitor is too small for handles. */
export function LayerSheet({ layoutId }: { layoutId: string }): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useScreenClass();
  const layout = useShow((document) => findLayout(document, layoutId));
  return (
    <Sheet title={layout?.name ?? t('layouts.layers')} width={isPhone ? 'regular' : 'wide'}>
      {layout && <LayerControls layout={layout} />}
    </Sheet>
  );
}
