import { createId } from '../../utils/create-id';
import type { ShowDocument } from '../document/document-schema';
import { BLACK_SOURCE_ID } from '../document/fields';
import { createLayer, pickUnusedSourceId, setLayers, type LayerRectangle } from './layout-edits';
import type { Layout } from './layout-schema';

export const PRESET_NAMES = ['single', 'sideBySide', 'pictureInPicture', 'quad'] as const;

export type PresetName = (typeof PRESET_NAMES)[number];

/** Back to front. Equal fractions of the frame's width and height keep a 16:9 source whole. */
export const PRESETS: Record<PresetName, LayerRectangle[]> = {
  single: [{ x: 0, y: 0, w: 1, h: 1 }],
  sideBySide: [
    { x: 0.02, y: 0.265, w: 0.47, h: 0.47 },
    { x: 0.51, y: 0.265, w: 0.47, h: 0.47 },
  ],
  pictureInPicture: [
    { x: 0, y: 0, w: 1, h: 1 },
    { x: 0.63, y: 0.63, w: 0.32, h: 0.32 },
  ],
  quad: [
    { x: 0, y: 0, w: 0.5, h: 0.5 },
    { x: 0.5, y: 0, w: 0.5, h: 0.5 },
    { x: 0, y: 0.5, w: 0.5, h: 0.5 },
    { x: 0.5, y: 0.5, w: 0.5, h: 0.5 },
  ],
};

/** Replaces the layers with the preset's. They keep their sources; further ones get unused sources. */
export function applyPreset(document: ShowDocument, layout: Layout, name: PresetName): Layout {
  let result = setLayers(layout, []);
  for (const [index, rectangle] of PRESETS[name].entries()) {
    const sourceId = layout.layers[index]?.sourceId ?? pickUnusedSourceId(document, result);
    result = setLayers(result, [...result.layers, createLayer(sourceId, rectangle)]);
  }
  return result;
}

export function createLayout(document: ShowDocument, presetName: PresetName, name: string): Layout {
  const emptyLayout = {
    id: createId(),
    name,
    backgroundSourceId: BLACK_SOURCE_ID,
    is3d: false,
    layers: [],
  };
  return applyPreset(document, emptyLayout, presetName);
}

/** Returns the preset whose rectangles `layout` has, if any. */
export function findPreset({ layers, is3d }: Layout): PresetName | undefined {
  const matchesLayer = ({ x, y, w, h }: LayerRectangle, index: number): boolean => {
    const layer = layers[index];
    return layer?.x === x && layer.y === y && layer.w === w && layer.h === h;
  };
  return PRESET_NAMES.find(
    (name) => !is3d && PRESETS[name].length === layers.length && PRESETS[name].every(matchesLayer),
  );
}
