import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Wallpaper from 'lucide-react-native/icons/wallpaper';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useLayerSourcePicker } from '../../../components/layout/use-layer-source-picker';
import { SectionLabel, Text } from '../../../components/Text';
import { addLayer, removeLayer, setLayers } from '../../../domain/layout/layout-edits';
import { MAX_LAYER_COUNT } from '../../../domain/layout/layout-schema';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { moveItem } from '../../../utils/move-item';
import type { EditorProps } from './editor-props';
import { LayerRow, ROW_HEIGHT } from './LayerRow';
import { ReorderGrip } from './ReorderGrip';

interface RowDrag {
  layerId: string;
  rowOffset: number;
}

function ListHeader({ draft, onSelectLayer }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { stores } = useRuntime();
  const isFull = draft.layers.length >= MAX_LAYER_COUNT;

  function addFrontLayer(): void {
    const { document } = stores.document.getState();
    if (document) {
      const extendedDraft = addLayer(document, draft);
      stores.layoutEditor.getState().editDraft(() => extendedDraft);
      onSelectLayer(extendedDraft.layers.at(-1)?.id ?? null);
    }
  }

  return (
    <View style={tw('mb-1.5 flex-row items-center gap-2 pl-2')}>
      <View style={tw('flex-1')}>
        <SectionLabel>{t('layouts.layers')}</SectionLabel>
        <Text numberOfLines={1} classes="text-muted">
          {t(isFull ? 'layouts.editor.layerLimit' : 'layouts.editor.layerUsage', {
            number: draft.layers.length,
            limit: MAX_LAYER_COUNT,
          })}
        </Text>
      </View>
      <Button
        icon={Plus}
        label={t('layouts.editor.addLayer')}
        disabled={isFull}
        onPress={addFrontLayer}
      />
    </View>
  );
}

/** The front layer is at the top, and the background at the bottom. */
export function LayerList(props: EditorProps): ReactElement {
  const { draft, selectedLayer, onSelectLayer } = props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { editDraft } = useRuntime().stores.layoutEditor.getState();
  const pickSource = useLayerSourcePicker(draft, editDraft);
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const { layers } = draft;
  const displayedLayers = drag
    ? moveItem(layers, drag.layerId, Math.round(drag.rowOffset))
    : layers;

  const rows = layers.map((layer, index) => {
    const { id, sourceId } = layer;
    const number = index + 1;
    const isDragged = drag?.layerId === id;
    const rowOffset = isDragged
      ? clamp(drag.rowOffset, -index, layers.length - number)
      : displayedLayers.indexOf(layer) - index;
    return (
      <View
        key={id}
        style={{ zIndex: Number(isDragged), transform: [{ translateY: -rowOffset * ROW_HEIGHT }] }}
      >
        <LayerRow
          title={t('layouts.layer', { number })}
          sourceId={sourceId}
          sourceLabel={t('layouts.sourceFor', { number })}
          isSelected={id === selectedLayer?.id}
          onPress={() => onSelectLayer(id)}
          onPickSource={() => pickSource(id)}
          leading={
            <ReorderGrip
              label={t('layouts.editor.reorderLayer', { number })}
              onDrag={(offset) => {
                onSelectLayer(id);
                setDrag(offset === null ? null : { layerId: id, rowOffset: offset });
              }}
              onMove={(offset) =>
                editDraft((layout) => setLayers(layout, moveItem(layout.layers, id, offset)))
              }
            />
          }
          trailing={
            <IconButton
              icon={Trash}
              label={t('layouts.editor.removeLayer', { number })}
              onPress={() => editDraft((layout) => removeLayer(layout, id))}
            />
          }
        />
      </View>
    );
  });

  return (
    <View>
      <ListHeader {...props} />
      {rows.reverse()}
      <LayerRow
        title={t('layouts.background')}
        sourceId={draft.backgroundSourceId}
        sourceLabel={t('layouts.sourceForBackground')}
        onPress={() => pickSource(null)}
        onPickSource={() => pickSource(null)}
        leading={
          <View style={tw('w-11 items-center')}>
            <Icon icon={Wallpaper} color="muted" />
          </View>
        }
      />
    </View>
  );
}
