import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface PeriodicTask {
  /** Resolves once a run in progress has finished. */
  stop(): Promise<void>;
}

/** Runs `task` now, and again `intervalMs` after each run ends. A failed run is logged. */
export function startPeriodicTask(
  task: () => Promise<void>,
  { name, intervalMs, logger }: { name: string; intervalMs: number; logger: Logger },
): PeriodicTask {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await task().catch((error: unknown) =>
        logger.warn({ err: error, task: name }, 'Task failed'),
      );
      // The sleep rejects only when it is aborted, which ends the loop.
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
