import type { Source, SourceOfKind } from '../../domain/source/source-schema';
import { findSelectedSource } from '../../domain/switcher/selection';
import { i18n } from '../../i18n';
import type { Stores } from '../../stores/create-stores';
import type { ServiceContext } from '../service-context';
import { controlSelectedClip, findSelectedClip, isClip, type Clip } from './clip-control';

export type WebPage = SourceOfKind<'web'>;

function isWebPage(source: Source): source is WebPage {
  return source.kind === 'web';
}

export function isClipOrPage(source: Source): source is Clip | WebPage {
  return isClip(source) || isWebPage(source);
}

/** Returns the page that the Media panel and the keys step. A selected clip takes precedence. */
export function findSelectedPage(stores: Stores): WebPage | undefined {
  const { document } = stores.document.getState();
  return document && !findSelectedClip(stores)
    ? findSelectedSource(document, stores.selection.getState(), isWebPage)
    : undefined;
}

/** Returns the operator's next step while the selected bus has neither a clip nor a page. */
export function findMissingMediaReason(stores: Stores): string | undefined {
  const { document } = stores.document.getState();
  const selection = stores.selection.getState();
  if (!document || findSelectedSource(document, selection, isClipOrPage)) {
    return undefined;
  }
  const onAirSource = findSelectedSource(
    document,
    { ...selection, bus: 'program', layerId: null },
    isClipOrPage,
  );
  return onAirSource
    ? i18n.t('switcher.media.onProgram', { name: onAirSource.name })
    : i18n.t(`switcher.media.noMedia.${selection.bus}`);
}

/** Moves the selected clip by one frame, or presses an arrow key on the selected page. */
export function stepSelectedMedia(context: ServiceContext, offset: 1 | -1): void {
  const page = findSelectedPage(context.stores);
  if (page) {
    context.stores.webPages.getState().pressKey(page.id, offset > 0 ? 'ArrowRight' : 'ArrowLeft');
  } else {
    controlSelectedClip(context, { action: 'step', frameCount: offset });
  }
}
