import { useTranslation } from 'react-i18next';
import { setLayerSource } from '../../domain/layout/layout-edits';
import type { Layout } from '../../domain/layout/layout-schema';
import { useOpenOverlay } from '../overlay/overlay-context';
import { SourcePickerSheet } from '../overlay/SourcePickerSheet';

/** Returns a function that offers the show's sources for a layer or, with null, the background. */
export function useLayerSourcePicker(
  layout: Layout,
  editLayout: (edit: (layout: Layout) => Layout) => void,
): (layerId: string | null) => void {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();

  return (layerId) => {
    const index = layout.layers.findIndex(({ id }) => id === layerId);
    const layer = layout.layers[index];
    openOverlay(
      <SourcePickerSheet
        title={
          layer ? t('layouts.sourceFor', { number: index + 1 }) : t('layouts.sourceForBackground')
        }
        selectedId={layer?.sourceId ?? layout.backgroundSourceId}
        blackLabel={t('common.black')}
        onSelect={(sourceId) => editLayout((current) => setLayerSource(current, layerId, sourceId))}
      />,
    );
  };
}
