import { BLACK_SOURCE_ID } from '../src/domain/document/fields';
import { createLayer, setLayers } from '../src/domain/layout/layout-edits';
import type { Layer, Layout } from '../src/domain/layout/layout-schema';
import { createId } from '../src/utils/create-id';

/** A black layer over the middle of the frame, half as wide and high. */
export function createTestLayer(fields: Partial<Layer> = {}): Layer {
  return { ...createLayer(BLACK_SOURCE_ID, { x: 0.25, y: 0.25, w: 0.5, h: 0.5 }), ...fields };
}

export function createTestLayout(layers: Layer[] = [], fields: Partial<Layout> = {}): Layout {
  const layout = { id: createId(), name: 'Layout', backgroundSourceId: BLACK_SOURCE_ID };
  return setLayers({ ...layout, is3d: false, layers: [], ...fields }, layers);
}
