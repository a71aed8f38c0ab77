import { getReconnectDelayMs, RECONNECT_TIMEOUT_MS } from '../../domain/output/reconnect-schedule';

export interface ReconnectTimers {
  /** Starts the schedule and its timeout from the beginning. */
  restart(): void;
  /** Returns the time of the next attempt, or null if the timeout comes first. */
  scheduleRetry(): number | null;
  /** Runs the callbacks that are overdue because the system has stopped JavaScript's timers. */
  runOverdue(): void;
  cancelRetry(): void;
  cancelAll(): void;
}

/** A timeout that can also be polled. */
class Timer {
  dueAtMs = Infinity;
  private handle: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly callback: () => void) {}

  start(delayMs: number): void {
    this.cancel();
    this.dueAtMs = Date.now() + delayMs;
    this.handle = setTimeout(() => this.run(), delayMs);
  }

  cancel(): void {
    if (this.handle !== null) {
      clearTimeout(this.handle);
    }
    this.handle = null;
    this.dueAtMs = Infinity;
  }

  runIfOverdue(): void {
    if (Date.now() > this.dueAtMs) {
      this.run();
    }
  }

  private run(): void {
    this.cancel();
    this.callback();
  }
}

export function createReconnectTimers(onRetry: () => void, onTimeout: () => void): ReconnectTimers {
  const retryTimer = new Timer(onRetry);
  const timeoutTimer = new Timer(onTimeout);
  let attemptIndex = 0;

  return {
    restart() {
      attemptIndex = 0;
      retryTimer.cancel();
      timeoutTimer.start(RECONNECT_TIMEOUT_MS);
    },
    scheduleRetry() {
      const delayMs = getReconnectDelayMs(attemptIndex);
      attemptIndex += 1;
      if (Date.now() + delayMs >= timeoutTimer.dueAtMs) {
        return null;
      }
      retryTimer.start(delayMs);
      return retryTimer.dueAtMs;
    },
    runOverdue() {
      retryTimer.runIfOverdue();
      timeoutTimer.runIfOverdue();
    },
    cancelRetry: () => retryTimer.cancel(),
    cancelAll() {
      retryTimer.cancel();
      timeoutTimer.cancel();
    },
  };
}
