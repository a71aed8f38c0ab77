import type { OutputStats } from '../engine/output-protocol';

export type OutputStatus =
  /** `validationMessage` says why the last Start was refused. */
  | { state: 'idle'; validationMessage?: string }
  | { state: 'starting'; runId: string }
  /** `startedAtMs` is when it first went live, and is kept across reconnections. */
  | { state: 'live'; runId: string; startedAtMs: number }
  /** `retryAtMs` is null during an attempt, and when none is scheduled. */
  | { state: 'reconnecting'; startedAtMs: number; message: string; retryAtMs: number | null }
  | { state: 'error'; message: string };

/** The latest statistics of an active output. `droppedFrameCount` includes its earlier runs. */
export interface OutputHealth extends Omit<OutputStats, 'bitrateKbps'> {
  /** Null until the current connection has reported its own. */
  bitrateKbps: number | null;
  /** One value a second, oldest first. */
  bitrateHistoryKbps: number[];
}

const BITRATE_HISTORY_LENGTH = 60;
const CONGESTION_THRESHOLD = 0.3;

export function appendStats(health: OutputHealth | undefined, stats: OutputStats): OutputHealth {
  const history = [...(health?.bitrateHistoryKbps ?? []), stats.bitrateKbps];
  return { ...stats, bitrateHistoryKbps: history.slice(-BITRATE_HISTORY_LENGTH) };
}

/** Forgets what described the previous connection, and keeps the totals and the history. */
export function resetLinkStats(health: OutputHealth): OutputHealth {
  return { ...health, bitrateKbps: null, congestion: 0 };
}

export function isCongested(congestion: number): boolean {
  return congestion >= CONGESTION_THRESHOLD;
}

/** Returns whether the output is stopped with a message that the operator has not cleared. */
export function isFaultStatus(status: OutputStatus): boolean {
  return (
    status.state === 'error' || (status.state === 'idle' && status.validationMessage !== undefined)
  );
}
