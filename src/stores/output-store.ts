import { createStore, type StoreApi } from 'zustand/vanilla';

export type OutputStatus =
  | { state: 'idle'; validationMessage?: string }
  | { state: 'starting'; runId: string }
  | { state: 'live'; runId: string; startedAtMs: number }
  | { state: 'error'; message: string };

export interface OutputState {
  /** By output id. An output that never started is absent. */
  statuses: Record<string, OutputStatus>;
}

const IDLE_STATUS: OutputStatus = { state: 'idle' };

export function getOutputStatus(state: OutputState, outputId: string): OutputStatus {
  return state.statuses[outputId] ?? IDLE_STATUS;
}

export function isOutputActive(status: OutputStatus): boolean {
  return status.state === 'starting' || status.state === 'live';
}

export function hasActiveOutput(state: OutputState): boolean {
  return Object.values(state.statuses).some(isOutputActive);
}

export function createOutputStore(): StoreApi<OutputState> {
  return createStore<OutputState>()(() => ({ statuses: {} }));
}
