/** Holds at most one timeout or interval. Starting one cancels the previous one. */
export interface Timer {
  startTimeout(callback: () => void, delayMs: number): void;
  startInterval(callback: () => void, intervalMs: number): void;
  cancel(): void;
}

export function createTimer(): Timer {
  let cancelCurrent: (() => void) | undefined;
  return {
    startTimeout(callback, delayMs) {
      cancelCurrent?.();
      const handle = setTimeout(callback, delayMs);
      cancelCurrent = () => clearTimeout(handle);
    },
    startInterval(callback, intervalMs) {
      cancelCurrent?.();
      const handle = setInterval(callback, intervalMs);
      cancelCurrent = () => clearInterval(handle);
    },
    cancel: () => cancelCurrent?.(),
  };
}
