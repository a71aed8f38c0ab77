import type { ReactElement } from 'react';
import { LayerOverlay } from '../../../components/layout/LayerOverlay';
import { replaceLayer } from '../../../domain/layout/layout-edits';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useTally } from '../../../hooks/use-composition';
import { useRuntime } from '../../../hooks/use-runtime';
import { useLayerSelection } from './use-layer-selection';

/** Handles that change the saved `layout` at once. */
export function LiveLayerOverlay({ layout }: { layout: Layout }): ReactElement {
  const { updateLayout } = useRuntime().services.layouts;
  const [selectedLayer, selectLayer] = useLayerSelection(layout);
  return (
    <LayerOverlay
      requiresSelection
      layers={layout.layers}
      selectedLayer={selectedLayer}
      isOnAir={useTally(layout.id) === 'program'}
      onSelect={selectLayer}
      onChange={(layer) => updateLayout(layout.id, (current) => replaceLayer(current, layer))}
    />
  );
}
