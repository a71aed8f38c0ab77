import type { MediaControl } from '../../domain/engine/source-protocol';
import { findSource } from '../../domain/source/source-edits';
import type { Source, SourceOfKind } from '../../domain/source/source-schema';
import { findSelectedSource } from '../../domain/switcher/selection';
import type { Stores } from '../../stores/create-stores';
import type { ServiceContext } from '../service-context';

export type Clip = SourceOfKind<'media'>;

export function isClip(source: Source): source is Clip {
  return source.kind === 'media';
}

/** Returns the clip that the Media panel, the wheel and the keys act on. */
export function findSelectedClip(stores: Stores): Clip | undefined {
  const { document } = stores.document.getState();
  return document ? findSelectedSource(document, stores.selection.getState(), isClip) : undefined;
}

export function isSelectedClipPlaying(stores: Stores): boolean {
  const clip = findSelectedClip(stores);
  return Boolean(clip && stores.sources.getState().mediaPositions[clip.id]?.isPlaying);
}

export function controlSelectedClip(
  { platform, stores }: ServiceContext,
  control: MediaControl,
): void {
  const clip = findSelectedClip(stores);
  if (clip && stores.document.getState().getEditableDocument()) {
    platform.engine.sendCommand({ type: 'controlMedia', sourceId: clip.id, ...control });
  }
}

export function toggleSelectedClipLoop({ stores }: ServiceContext): void {
  const clipId = findSelectedClip(stores)?.id ?? null;
  stores.document.getState().editDocument((draft) => {
    const source = findSource(draft, clipId);
    if (source && isClip(source)) {
      source.loop = !source.loop;
    }
  });
}
