import type { ShowDocument } from '../document/document-schema';
import type { Scene } from '../engine/scene-protocol';
import { createFullFrameItem } from './draw-items';

/** Each composition has the id of its source, so that id is also the source's feed. */
export function buildCompositions({ sources }: ShowDocument): Scene['compositions'] {
  return Object.fromEntries(sources.map(({ id }) => [id, [createFullFrameItem(id)]]));
}
