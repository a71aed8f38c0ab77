import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutputKind } from '../domain/output/output-schema';
import type { OutputHealth, OutputStatus } from '../domain/output/output-status';

export interface Recording {
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

/** The outputs that were running when the process last ended. */
export interface InterruptedShow {
  documentId: string;
  outputIds: string[];
}

export interface OutputState {
  /** By output id. An output that never started is absent. */
  statuses: Record<string, OutputStatus>;
  /** By output id. It changes every second, so only leaf components subscribe to it. */
  health: Record<string, OutputHealth>;
  /** Why outputs of a kind cannot start now, as text for the operator. */
  unavailableReasons: Partial<Record<OutputKind, string | null>>;
  isEngineOverloaded: boolean;
  isOverheating: boolean;
  /** Null until it has been read. */
  freeByteCount: number | null;
  /** Newest first. Null until they have been read. */
  recordings: Recording[] | null;
  /** The files that the engine is writing. */
  openRecordingNames: string[];
  interruptedShow: InterruptedShow | null;
}

const IDLE_STATUS: OutputStatus = { state: 'idle' };

export function getOutputStatus(
  state: Pick<OutputState, 'statuses'>,
  outputId: string,
): OutputStatus {
  return state.statuses[outputId] ?? IDLE_STATUS;
}

export function isOutputActive(status: OutputStatus): boolean {
  return status.state !== 'idle' && status.state !== 'error';
}

export function getActiveOutputIds(state: OutputState): string[] {
  return Object.keys(state.statuses).filter((id) => isOutputActive(getOutputStatus(state, id)));
}

export function hasActiveOutput(state: OutputState): boolean {
  return getActiveOutputIds(state).length > 0;
}

export function createOutputStore(): StoreApi<OutputState> {
  return createStore<OutputState>()(() => ({
    statuses: {},
    health: {},
    unavailableReasons: {},
    isEngineOverloaded: false,
    isOverheating: false,
    freeByteCount: null,
    recordings: null,
    openRecordingNames: [],
    interruptedShow: null,
  }));
}
