import { useRef } from 'react';
import { useRuntime } from '../../hooks/use-runtime';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns a tap handler: the first tap selects Preview at once, and a quick second takes Program. */
export function useSwitchOnTap(compositionId: string): () => void {
  const { selectPreview, takeToProgram } = useRuntime().stores.switcher.getState();
  const lastTapTimeMs = useRef(-Infinity);

  return () => {
    const isDoubleTap = Date.now() - lastTapTimeMs.current < DOUBLE_TAP_INTERVAL_MS;
    lastTapTimeMs.current = isDoubleTap ? -Infinity : Date.now();
    if (isDoubleTap) {
      takeToProgram(compositionId);
    } else {
      selectPreview(compositionId);
    }
  };
}
