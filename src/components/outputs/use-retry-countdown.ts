import { useEffect, useReducer } from 'react';

const REFRESH_INTERVAL_MS = 250;

/** Returns the whole seconds until `retryAtMs`, at least 1, or null if no retry is scheduled. */
export function useRetryCountdown(retryAtMs: number | null): number | null {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    if (retryAtMs === null) {
      return undefined;
    }
    const timer = setInterval(rerender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [retryAtMs]);
  return retryAtMs === null ? null : Math.max(1, Math.ceil((retryAtMs - Date.now()) / 1000));
}
