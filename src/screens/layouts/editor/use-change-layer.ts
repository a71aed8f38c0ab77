import { replaceLayer } from '../../../domain/layout/layout-edits';
import type { Layer } from '../../../domain/layout/layout-schema';
import { useRuntime } from '../../../hooks/use-runtime';

/** Returns a function that puts a changed layer into the draft. */
export function useChangeLayer(): (layer: Layer, gestureId?: string) => void {
  const { editDraft } = useRuntime().stores.layoutEditor.getState();
  return (layer, gestureId) => editDraft((draft) => replaceLayer(draft, layer), gestureId);
}
