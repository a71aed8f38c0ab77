import type { ShowDocument } from '../document/document-schema';
import { findSource } from '../source/source-edits';
import type { Source } from '../source/source-schema';
import { getProgramSourceIds, getVisibleSourceIds } from './tally';

export type Bus = 'preview' | 'program';

/** What the control wheel and the Media and PTZ panels act on. */
export interface Selection {
  bus: Bus;
  /** A layer of the layout on `bus`. */
  layerId: string | null;
  /** A mixer channel, from 1. The wheel prefers it to the source on `bus`. */
  channelIndex: number | null;
}

/** Returns the id of the source or layout on the selected bus. */
export function getSelectedCompositionId(document: ShowDocument, { bus }: Selection): string {
  return document[`${bus}SourceId`];
}

/** Returns the first match among the selected layer's source and the sources on the selected bus. */
export function findSelectedSource<Match extends Source>(
  document: ShowDocument,
  selection: Selection,
  isMatch: (source: Source) => source is Match,
): Match | undefined {
  const compositionId = getSelectedCompositionId(document, selection);
  const layerSourceId = document.layouts
    .find(({ id }) => id === compositionId)
    ?.layers.find(({ id }) => id === selection.layerId)?.sourceId;
  const getSourceIds = selection.bus === 'program' ? getProgramSourceIds : getVisibleSourceIds;
  return [layerSourceId ?? null, ...getSourceIds(document, compositionId)]
    .flatMap((sourceId) => findSource(document, sourceId) ?? [])
    .find(isMatch);
}
