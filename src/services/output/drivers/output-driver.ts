import type { ShowDocument } from '../../../domain/document/document-schema';
import type { OutputStats } from '../../../domain/engine/output-protocol';
import type { FeedId } from '../../../domain/engine/scene-protocol';
import type { Output } from '../../../domain/output/output-schema';

export interface RunSettings {
  runId: string;
  feed: FeedId;
  videoBitrateKbps: number;
}

/** Calls that arrive after the run was stopped or has failed are ignored. */
export interface RunListener {
  onLive(): void;
  onStats(stats: OutputStats): void;
  /** `message` is the cause, as text for the operator. `OutputRun.stop` is called in response. */
  onFailure(message: string): void;
}

/** One connection attempt, one file, or one period on a display. */
export interface OutputRun {
  setFeed(feed: FeedId): void;
  stop(): void;
}

/** It does not call `listener.onFailure` before it has returned. */
export type StartRun = (settings: RunSettings, listener: RunListener) => OutputRun;

/** What is particular to one kind of output. States, retries and limits are shared by all kinds. */
export interface OutputDriver<KindOutput extends Output = Output> {
  /**
   * What follows a failure after going live: `retry` follows the reconnect schedule, `wait` waits
   * without a timeout until the kind is available, and `fail` goes to error.
   */
  recovery: 'retry' | 'wait' | 'fail';
  /** Absent for a kind that is always available. */
  availability?: {
    /** Returns text for the operator while the kind cannot run, and otherwise null. */
    getUnavailableReason(): string | null;
    subscribe(listener: () => void): void;
  };
  /** Reads what a run needs, without starting it. Rejects with a `UserError` if it cannot start. */
  prepareRun(output: KindOutput, document: ShowDocument): Promise<StartRun>;
}
