import type { ShowDocument } from '../document/document-schema';
import type { SceneTransition } from '../engine/scene-protocol';

export type Tally = 'program' | 'preview' | 'idle';

/** Returns `compositionId` and, for a layout, its background and visible layers. */
export function getVisibleSourceIds(document: ShowDocument, compositionId: string): string[] {
  const layout = document.layouts.find(({ id }) => id === compositionId);
  if (!layout) {
    return [compositionId];
  }
  const layerSourceIds = layout.layers
    .filter(({ opacity }) => opacity > 0)
    .map(({ sourceId }) => sourceId);
  return [compositionId, layout.backgroundSourceId, ...layerSourceIds];
}

/** Returns what Program shows with `compositionId` on its bus, including an active key. */
export function getProgramSourceIds(document: ShowDocument, compositionId: string): string[] {
  const keySourceIds = document.dskOn && document.dskSourceId ? [document.dskSourceId] : [];
  return [...getVisibleSourceIds(document, compositionId), ...keySourceIds];
}

/** Returns everything on Program, with both sides of a running transition. */
export function getOnAirSourceIds(
  document: ShowDocument,
  transition: SceneTransition | null,
): string[] {
  const compositionIds = transition
    ? [transition.fromId, transition.toId]
    : [document.programSourceId];
  return compositionIds.flatMap((compositionId) => getProgramSourceIds(document, compositionId));
}

export function getTally(
  document: ShowDocument,
  transition: SceneTransition | null,
  sourceId: string,
): Tally {
  if (getOnAirSourceIds(document, transition).includes(sourceId)) {
    return 'program';
  }
  return getVisibleSourceIds(document, document.previewSourceId).includes(sourceId)
    ? 'preview'
    : 'idle';
}
