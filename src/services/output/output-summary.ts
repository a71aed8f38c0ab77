import { getFreeSpaceLevel } from '../../domain/output/free-space';
import { isStreamOutput, type Output } from '../../domain/output/output-schema';
import {
  isCongested,
  isFaultStatus,
  type OutputHealth,
  type OutputStatus,
} from '../../domain/output/output-status';
import { getOutputStatus, type OutputState } from '../../stores/output-store';

export type DeviceWarning = 'overheating' | 'overloaded';
export type HealthWarning = 'lowSpace' | 'congested' | DeviceWarning;
export type OutputAlert = 'failed' | 'dropped' | 'notStarted' | HealthWarning;

/** What the top bar shows. */
export interface OutputSummaryState {
  /** Streams decide it before recorders. HDMI and NDI outputs only raise alerts. */
  phase: 'live' | 'reconnecting' | 'starting' | 'recording' | 'error' | 'idle';
  /** The most urgent problem that `phase` does not already state. */
  alert: OutputAlert | null;
  /** The earliest start of the live streams, or else of the recorders. */
  startedAtMs: number | null;
  /** The next reconnect attempt of any stream. */
  retryAtMs: number | null;
  isRecording: boolean;
  /** The sum over the live streams. */
  bitrateKbps: number;
  /** The maximum over the live streams. */
  congestion: number;
}

function getStatuses(outputs: readonly Output[], state: OutputState): OutputStatus[] {
  return outputs.map(({ id }) => getOutputStatus(state, id));
}

function hasState(statuses: OutputStatus[], state: OutputStatus['state']): boolean {
  return statuses.some((status) => status.state === state);
}

function getLiveStreamHealth(outputs: readonly Output[], state: OutputState): OutputHealth[] {
  return outputs
    .filter(
      (output) => isStreamOutput(output) && getOutputStatus(state, output.id).state === 'live',
    )
    .flatMap(({ id }) => state.health[id] ?? []);
}

function findMinimum(values: number[]): number | null {
  return values.length > 0 ? Math.min(...values) : null;
}

export function isRecordingOnLowSpace({ openRecordingNames, freeByteCount }: OutputState): boolean {
  return (
    openRecordingNames.length > 0 &&
    freeByteCount !== null &&
    getFreeSpaceLevel(freeByteCount) !== 'sufficient'
  );
}

export function listHealthWarnings(
  outputs: readonly Output[],
  state: OutputState,
): HealthWarning[] {
  const warnings: HealthWarning[] = [];
  if (isRecordingOnLowSpace(state)) {
    warnings.push('lowSpace');
  }
  if (getLiveStreamHealth(outputs, state).some(({ congestion }) => isCongested(congestion))) {
    warnings.push('congested');
  }
  // Heat comes first, because it causes load.
  if (state.isOverheating) {
    warnings.push('overheating');
  }
  if (state.isEngineOverloaded) {
    warnings.push('overloaded');
  }
  return warnings;
}

function getPhase(streams: OutputStatus[], recorders: OutputStatus[]): OutputSummaryState['phase'] {
  const streamState = (['live', 'reconnecting', 'starting'] as const).find((state) =>
    hasState(streams, state),
  );
  if (streamState) {
    return streamState;
  }
  if (hasState(recorders, 'live')) {
    return 'recording';
  }
  if (hasState(recorders, 'starting') || hasState(recorders, 'reconnecting')) {
    return 'starting';
  }
  return hasState([...streams, ...recorders], 'error') ? 'error' : 'idle';
}

function findFault(
  statuses: OutputStatus[],
  phase: OutputSummaryState['phase'],
): OutputAlert | null {
  if (hasState(statuses, 'error')) {
    return phase === 'error' ? null : 'failed';
  }
  if (hasState(statuses, 'reconnecting')) {
    return phase === 'reconnecting' ? null : 'dropped';
  }
  return phase !== 'idle' && statuses.some(isFaultStatus) ? 'notStarted' : null;
}

export function summarizeOutputs(
  outputs: readonly Output[],
  state: OutputState,
): OutputSummaryState {
  const streams = getStatuses(outputs.filter(isStreamOutput), state);
  const recorders = getStatuses(
    outputs.filter(({ kind }) => kind === 'record'),
    state,
  );
  const phase = getPhase(streams, recorders);
  const streamHealth = getLiveStreamHealth(outputs, state);
  return {
    phase,
    alert:
      findFault(getStatuses(outputs, state), phase) ??
      listHealthWarnings(outputs, state)[0] ??
      null,
    startedAtMs: findMinimum(
      (phase === 'live' ? streams : recorders).flatMap((status) =>
        status.state === 'live' ? status.startedAtMs : [],
      ),
    ),
    retryAtMs: findMinimum(
      streams.flatMap((status) =>
        status.state === 'reconnecting' ? (status.retryAtMs ?? []) : [],
      ),
    ),
    isRecording: hasState(recorders, 'live'),
    bitrateKbps: streamHealth.reduce((sum, { bitrateKbps }) => sum + bitrateKbps, 0),
    congestion: Math.max(0, ...streamHealth.map(({ congestion }) => congestion)),
  };
}
