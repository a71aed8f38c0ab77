import { getReconnectDelayMs, RECONNECT_TIMEOUT_MS } from '../../domain/output/reconnect-schedule';

export interface ReconnectTimers {
  /** Starts the schedule and its timeout from the beginning. */
  restart(): void;
  /** Returns the time of the next attempt, or null if the timeout comes first. */
  scheduleRetry(): number | null;
  cancelRetry(): void;
  cancelAll(): void;
}

export function createReconnectTimers(onRetry: () => void, onTimeout: () => void): ReconnectTimers {
  let attemptIndex = 0;
  let deadlineMs = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    if (retryTimer !== undefined) {
      clearTimeout(retryTimer);
    }
  }

  function cancelAll(): void {
    cancelRetry();
    if (timeoutTimer !== undefined) {
      clearTimeout(timeoutTimer);
    }
  }

  return {
    restart() {
      cancelAll();
      attemptIndex = 0;
      deadlineMs = Date.now() + RECONNECT_TIMEOUT_MS;
      timeoutTimer = setTimeout(onTimeout, RECONNECT_TIMEOUT_MS);
    },
    scheduleRetry() {
      cancelRetry();
      const delayMs = getReconnectDelayMs(attemptIndex);
      attemptIndex += 1;
      const retryAtMs = Date.now() + delayMs;
      if (retryAtMs >= deadlineMs) {
        return null;
      }
      retryTimer = setTimeout(onRetry, delayMs);
      return retryAtMs;
    },
    cancelRetry,
    cancelAll,
  };
}
