import { createId } from '../../utils/create-id';
import type { ShowDocument } from '../document/document-schema';
import { BLACK_SOURCE_ID } from '../document/fields';
import { findSource, removeSource } from '../source/source-edits';
import type { Source } from '../source/source-schema';
import { isWipeClip } from '../switcher/transition-settings';
import { MAX_LAYER_COUNT, type Layer, type Layout } from './layout-schema';

export type LayerRectangle = Pick<Layer, 'x' | 'y' | 'w' | 'h'>;

export const NO_CROP = { cropL: 0, cropR: 0, cropT: 0, cropB: 0 };
export const PLAIN_STYLE = { opacity: 1, rotX: 0, rotY: 0 };

const NEW_LAYER_SIDE = 0.4;
/** Each new layer is offset from the last, so that it hides none completely. */
const NEW_LAYER_OFFSET = 0.1;

export function findLayout(document: ShowDocument, layoutId: string): Layout | undefined {
  return document.layouts.find(({ id }) => id === layoutId);
}

export function findLayer(layout: Layout | undefined, layerId: string | null): Layer | undefined {
  return layout?.layers.find(({ id }) => id === layerId);
}

export function createLayer(sourceId: string, rectangle: LayerRectangle): Layer {
  return { id: createId(), sourceId, ...rectangle, ...NO_CROP, ...PLAIN_STYLE };
}

/** Lower is better: cameras, then other pictures, then titles and wipe clips. */
function getLayerRank(source: Source): number {
  if (source.kind === 'camera' || source.kind === 'ndi') {
    return 0;
  }
  return source.kind === 'title' || isWipeClip(source) ? 2 : 1;
}

/** Returns the best-ranked source that `layout` does not use yet, or black. */
export function pickUnusedSourceId(document: ShowDocument, layout: Layout): string {
  const usedIds = [layout.backgroundSourceId, ...layout.layers.map(({ sourceId }) => sourceId)];
  const [source] = document.sources
    .filter(({ id }) => !usedIds.includes(id))
    .sort((first, second) => getLayerRank(first) - getLayerRank(second));
  return source?.id ?? BLACK_SOURCE_ID;
}

export function setLayers(layout: Layout, layers: Layer[]): Layout {
  return { ...layout, layers, is3d: layers.some(({ rotX, rotY }) => rotX !== 0 || rotY !== 0) };
}

/** Adds a layer in front. A full layout is returned as it is. */
export function addLayer(document: ShowDocument, layout: Layout): Layout {
  if (layout.layers.length >= MAX_LAYER_COUNT) {
    return layout;
  }
  const start = (layout.layers.length + 1) * NEW_LAYER_OFFSET;
  const rectangle = { x: start, y: start, w: NEW_LAYER_SIDE, h: NEW_LAYER_SIDE };
  const layer = createLayer(pickUnusedSourceId(document, layout), rectangle);
  return setLayers(layout, [...layout.layers, layer]);
}

export function replaceLayer(layout: Layout, changedLayer: Layer): Layout {
  return setLayers(
    layout,
    layout.layers.map((layer) => (layer.id === changedLayer.id ? changedLayer : layer)),
  );
}

export function removeLayer(layout: Layout, layerId: string): Layout {
  return setLayers(
    layout,
    layout.layers.filter(({ id }) => id !== layerId),
  );
}

/** Cuts a layer to `sourceId`. A null `layerId` means the background. */
export function setLayerSource(layout: Layout, layerId: string | null, sourceId: string): Layout {
  if (layerId === null) {
    return { ...layout, backgroundSourceId: sourceId };
  }
  const layer = findLayer(layout, layerId);
  return layer ? replaceLayer(layout, { ...layer, sourceId }) : layout;
}

/** Replaces the layout with the same id, or appends it. Removed sources become black. Mutates `document`. */
export function saveLayout(document: ShowDocument, layout: Layout): void {
  const resolveId = (id: string): string => (findSource(document, id) ? id : BLACK_SOURCE_ID);
  const index = document.layouts.findIndex(({ id }) => id === layout.id);
  document.layouts[index < 0 ? document.layouts.length : index] = {
    ...layout,
    backgroundSourceId: resolveId(layout.backgroundSourceId),
    layers: layout.layers.map((layer) => ({ ...layer, sourceId: resolveId(layer.sourceId) })),
  };
}

/** Puts black wherever the layout was used. Mutates `document`. */
export function removeLayout(document: ShowDocument, layoutId: string): void {
  document.layouts = document.layouts.filter(({ id }) => id !== layoutId);
  // A layout is switched like a source, so the same references can name it.
  removeSource(document, layoutId);
}
