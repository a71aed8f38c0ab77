import { getReconnectDelayMs, RECONNECT_TIMEOUT_MS } from '../../domain/output/reconnect-schedule';
import { createTimer } from '../../utils/create-timer';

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
class PollableTimer {
  dueAtMs = Infinity;
  private readonly timer = createTimer();

  constructor(private readonly callback: () => void) {}

  start(delayMs: number): void {
    this.dueAtMs = Date.now() + delayMs;
    this.timer.startTimeout(() => this.run(), delayMs);
  }

  cancel(): void {
    this.timer.cancel();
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
  const retryTimer = new PollableTimer(onRetry);
  const timeoutTimer = new PollableTimer(onTimeout);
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
