import { findLayer } from '../../../domain/layout/layout-edits';
import type { Layer, Layout } from '../../../domain/layout/layout-schema';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';

/** Returns the selected layer of Preview's `layout`, which the wheel follows, and its setter. */
export function useLayerSelection(
  layout: Layout,
): [Layer | undefined, (layerId: string | null) => void] {
  const { selectBus, selectLayer } = useRuntime().stores.selection.getState();
  const selectedLayerId = useAppStore('selection', (state) => state.layerId);
  return [
    findLayer(layout, selectedLayerId),
    (layerId) => {
      selectBus('preview');
      selectLayer(layerId);
    },
  ];
}
