import { assignChannel, releaseChannels } from '../audio/channel-assignment';
import type { ShowDocument } from '../document/document-schema';
import { BLACK_SOURCE_ID } from '../document/fields';
import { fillFreeTile } from '../switcher/multiview';
import type { Source } from './source-schema';

export function findSource(document: ShowDocument, sourceId: string | null): Source | undefined {
  return document.sources.find(({ id }) => id === sourceId);
}

/** Returns the source or layout that `compositionId` names; undefined for black. */
export function findComposition(
  document: ShowDocument,
  compositionId: string,
): { name: string } | undefined {
  return (
    findSource(document, compositionId) ?? document.layouts.find(({ id }) => id === compositionId)
  );
}

function isOverlayTitle(source: Source): boolean {
  return source.kind === 'title' && source.content.template !== 'card';
}

/**
 * Mutates `document`. The first overlay title fills an empty key, which stays off. While an output
 * runs, the buses stay as they are.
 */
export function addSource(
  document: ShowDocument,
  source: Source,
  { isOutputRunning }: { isOutputRunning: boolean },
): void {
  const isFirstSource = document.sources.length === 0;
  if (!document.dskSourceId && isOverlayTitle(source) && !document.sources.some(isOverlayTitle)) {
    document.dskSourceId = source.id;
    document.dskOn = false;
  }
  document.sources.push(source);
  document.multiview.tiles = fillFreeTile(document.multiview.tiles, source.id);
  assignChannel(document, source, { isOutputRunning });
  if (isOutputRunning) {
    return;
  }
  if (isFirstSource && source.kind !== 'camera' && document.programSourceId === BLACK_SOURCE_ID) {
    document.programSourceId = source.id;
  } else if (document.previewSourceId === BLACK_SOURCE_ID) {
    document.previewSourceId = source.id;
  }
}

export function isSourceInUse(document: ShowDocument, sourceId: string): boolean {
  return [
    document.programSourceId,
    document.previewSourceId,
    document.dskSourceId,
    document.transition.wipeSourceId,
    ...document.multiview.tiles,
    ...document.layouts.flatMap((layout) => [
      layout.backgroundSourceId,
      ...layout.layers.map((layer) => layer.sourceId),
    ]),
    ...document.outputs.map(({ matrixSource }) => matrixSource),
    ...document.audio.channels.map(({ inputRef }) => inputRef),
  ].includes(sourceId);
}

/** Deselects the source as the wipe clip. A video wipe becomes a mix. Mutates `document`. */
export function releaseWipeClip({ transition }: ShowDocument, sourceId: string): void {
  if (transition.wipeSourceId === sourceId) {
    transition.wipeSourceId = null;
    transition.type = transition.type === 'videoWipe' ? 'mix' : transition.type;
  }
}

/** Puts black wherever the source was used, and turns off a key or video wipe. Mutates `document`. */
export function removeSource(document: ShowDocument, sourceId: string): void {
  const replaceId = (id: string): string => (id === sourceId ? BLACK_SOURCE_ID : id);

  document.sources = document.sources.filter(({ id }) => id !== sourceId);
  document.ptzPresets = document.ptzPresets.filter((preset) => preset.sourceId !== sourceId);
  document.programSourceId = replaceId(document.programSourceId);
  document.previewSourceId = replaceId(document.previewSourceId);
  document.multiview.tiles = document.multiview.tiles.map(replaceId);
  for (const layout of document.layouts) {
    layout.backgroundSourceId = replaceId(layout.backgroundSourceId);
    for (const layer of layout.layers) {
      layer.sourceId = replaceId(layer.sourceId);
    }
  }
  for (const output of document.outputs) {
    output.matrixSource = replaceId(output.matrixSource);
  }
  if (document.dskSourceId === sourceId) {
    document.dskSourceId = null;
    document.dskOn = false;
  }
  releaseWipeClip(document, sourceId);
  releaseChannels(document.audio, sourceId);
}
