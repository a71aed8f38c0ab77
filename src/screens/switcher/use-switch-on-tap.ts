import { useRef } from 'react';
import { useRuntime } from '../../hooks/use-runtime';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns a tap handler: the first tap selects Preview at once, and a quick second takes Program. */
export function useSwitchOnTap(compositionId: string): () => void {
  const { stores } = useRuntime();
  const { selectPreview, takeToProgram } = stores.switcher.getState();
  const lastTapTimeMs = useRef(-Infinity);

  return () => {
    // A tap on another tile or a CUT in between makes this a first tap again.
    const isOnPreview = stores.document.getState().document?.previewSourceId === compositionId;
    const isDoubleTap = isOnPreview && Date.now() - lastTapTimeMs.current < DOUBLE_TAP_INTERVAL_MS;
    lastTapTimeMs.current = isDoubleTap ? -Infinity : Date.now();
    if (isDoubleTap) {
      takeToProgram(compositionId);
    } else {
      selectPreview(compositionId);
      stores.selection.getState().selectBus('preview');
    }
  };
}
