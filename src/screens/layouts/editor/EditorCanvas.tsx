import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DragHint } from '../../../components/layout/DragHint';
import { LayerOverlay } from '../../../components/layout/LayerOverlay';
import { FRAME_ASPECT_RATIO } from '../../../domain/document/video-settings';
import { DRAFT_FEED_ID } from '../../../domain/scene/build-compositions';
import { useTally } from '../../../hooks/use-composition';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import type { EditorProps } from './editor-props';
import { useChangeLayer } from './use-change-layer';

/** Around the picture, for the handles of a layer that touches its edge. */
const MARGIN = 12;

interface EditorCanvasProps extends EditorProps {
  /** Must give the canvas a size; the picture is as large as fits. */
  classes: ClassValue;
}

export function EditorCanvas({
  draft,
  selectedLayer,
  onSelectLayer,
  classes,
}: EditorCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { VideoView } = useRuntime().platform;
  const changeLayer = useChangeLayer();
  const isOnAir = useTally(draft.id) === 'program';
  const [size, onLayout] = useMeasuredSize();
  const width = Math.max(
    0,
    Math.min(size.width - 2 * MARGIN, (size.height - 2 * MARGIN) * FRAME_ASPECT_RATIO),
  );

  return (
    <View style={tw('rounded-card border border-border bg-surface pb-2.5', classes)}>
      <View onLayout={onLayout} style={tw('flex-1 items-center justify-center')}>
        <View
          role="img"
          aria-label={t('layouts.editor.canvas')}
          style={tw('absolute', `p-[${MARGIN}px]`)}
        >
          <View style={[tw('bg-video'), { width, height: width / FRAME_ASPECT_RATIO }]}>
            <VideoView feed={DRAFT_FEED_ID} />
          </View>
          <LayerOverlay
            margin={MARGIN}
            layers={draft.layers}
            selectedLayer={selectedLayer}
            onSelect={onSelectLayer}
            onChange={changeLayer}
          />
        </View>
      </View>
      {selectedLayer && (
        <DragHint hasSelection warning={isOnAir ? t('layouts.editor.onAir') : undefined} />
      )}
    </View>
  );
}
