import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { scaleLayer } from '../../../domain/layout/layer-geometry';
import { findLayer, findLayout, replaceLayer } from '../../../domain/layout/layout-edits';
import { getSelectedCompositionId } from '../../../domain/switcher/selection';
import type { WheelTurn } from '../../../domain/switcher/wheel-motion';
import { useTally } from '../../../hooks/use-composition';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { i18n } from '../../../i18n';
import type { WheelTarget } from '../wheel/wheel-target';
import { WheelDial } from '../wheel/WheelDial';

const SCALE_PER_STEP = 1.01;

function ScaleDial(): ReactElement {
  const { t } = useTranslation();
  const { updateLayout } = useRuntime().services.layouts;
  const selection = useAppStore('selection', (state) => state);
  const layoutId = useShow((document) => getSelectedCompositionId(document, selection));
  const layer = useShow((document) => findLayer(findLayout(document, layoutId), selection.layerId));
  const longerSide = layer ? Math.max(layer.w, layer.h) : 0;

  function scaleSelectedLayer({ stepCount }: WheelTurn): void {
    updateLayout(layoutId, (layout) => {
      const currentLayer = findLayer(layout, selection.layerId);
      return currentLayer
        ? replaceLayer(layout, scaleLayer(currentLayer, SCALE_PER_STEP ** stepCount))
        : layout;
    });
  }

  return (
    <WheelDial
      label={t('layouts.scale')}
      value={t('layouts.scaleValue', { percent: Math.round(longerSide * 100) })}
      detail={t('layouts.scale')}
      fraction={longerSide}
      isOnAir={useTally(layoutId) === 'program'}
      onTurn={scaleSelectedLayer}
    />
  );
}

export const LAYER_TARGET: WheelTarget = {
  icon: Layers,
  findName(document, selection) {
    const layout = findLayout(document, getSelectedCompositionId(document, selection));
    const index = layout?.layers.findIndex(({ id }) => id === selection.layerId) ?? -1;
    return index < 0 ? undefined : i18n.t('layouts.layer', { number: index + 1 });
  },
  Dial: ScaleDial,
};
