import type { AppLifecycle } from '../../platform/app-lifecycle';

/** After a suspension, the engine needs up to its 5 s write timeout to report a dead run. */
const INTERRUPTION_WINDOW_MS = 10_000;

export interface ForegroundTracker {
  isForeground(): boolean;
  /** Whether a failure reported now may be the operating system's doing. */
  isInterruptionLikely(): boolean;
}

/** Calls `onReturn` each time the app returns to the foreground. */
export function trackForeground(lifecycle: AppLifecycle, onReturn: () => void): ForegroundTracker {
  let isForeground = true;
  let returnedAtMs = -Infinity;

  lifecycle.subscribeToForeground((isNowForeground) => {
    const hasReturned = isNowForeground && !isForeground;
    isForeground = isNowForeground;
    if (hasReturned) {
      returnedAtMs = Date.now();
      onReturn();
    }
  });

  return {
    isForeground: () => isForeground,
    isInterruptionLikely: () => !isForeground || Date.now() - returnedAtMs < INTERRUPTION_WINDOW_MS,
  };
}
