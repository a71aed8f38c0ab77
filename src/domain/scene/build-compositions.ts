import { memoizeByReference } from '../../utils/memoize-by-reference';
import type { ShowDocument } from '../document/document-schema';
import type { DrawItem, Scene } from '../engine/scene-protocol';
import type { Layout } from '../layout/layout-schema';
import type { Source } from '../source/source-schema';
import { createBackgroundItem, createFullFrameItem, createLayerItem } from './draw-items';

/** The feed of the layout in the editor. No bus can hold it. */
export const DRAFT_FEED_ID = 'layoutDraft';

// Unchanged sources and layouts keep their items, so comparing two scenes skips them.
const buildSourceItems = memoizeByReference(({ id }: Source): DrawItem[] => [
  createFullFrameItem(id),
]);

const buildLayoutItems = memoizeByReference((layout: Layout): DrawItem[] => [
  createBackgroundItem(layout.backgroundSourceId),
  ...layout.layers.map(createLayerItem),
]);

/** Each composition has the id of its source or layout, so that id is also its feed. */
export function buildCompositions(
  { sources, layouts }: ShowDocument,
  draftLayout: Layout | null,
): Scene['compositions'] {
  return Object.fromEntries([
    ...sources.map((source) => [source.id, buildSourceItems(source)]),
    ...layouts.map((layout) => [layout.id, buildLayoutItems(layout)]),
    ...(draftLayout ? [[DRAFT_FEED_ID, buildLayoutItems(draftLayout)]] : []),
  ]);
}
