import type { TransitionType } from '../../domain/switcher/switcher-schema';
import { isWipeClip, setTransitionDuration } from '../../domain/switcher/transition-settings';
import { i18n } from '../../i18n';
import type { Stores } from '../../stores/create-stores';

/** Chooses a video wipe with `clipId`, and the duration at which it plays at its natural speed. */
export function selectWipeClip(stores: Stores, clipId: string): void {
  const status = stores.sources.getState().statuses[clipId];
  stores.document.getState().editDocument((draft) => {
    draft.transition.type = 'videoWipe';
    draft.transition.wipeSourceId = clipId;
    if (status?.status === 'ready' && status.info) {
      setTransitionDuration(draft, status.info.durationUs / 1000);
    }
  });
}

/** A video wipe without a usable clip takes the show's first one, or says that there is none. */
export function selectTransitionType(stores: Stores, type: TransitionType): void {
  const { document, editDocument } = stores.document.getState();
  const wipeClips = document?.sources.filter(isWipeClip) ?? [];
  const hasWipeClip = wipeClips.some(({ id }) => id === document?.transition.wipeSourceId);
  if (type !== 'videoWipe' || hasWipeClip) {
    editDocument((draft) => (draft.transition.type = type));
  } else if (wipeClips[0]) {
    selectWipeClip(stores, wipeClips[0].id);
  } else {
    const message = i18n.t('switcher.videoWipe.unavailable');
    stores.toasts.getState().showToast({ tone: 'warning', message });
  }
}
