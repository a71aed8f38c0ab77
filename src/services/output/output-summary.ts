import { getFreeSpaceLevel } from '../../domain/output/free-space';
import { isStreamOutput, type Output, type OutputKind } from '../../domain/output/output-schema';
import {
  isCongested,
  isFaultStatus,
  type OutputHealth,
  type OutputStatus,
} from '../../domain/output/output-status';
import { getOutputStatus, isOutputActive, type OutputState } from '../../stores/output-store';

export type DeviceWarning = 'overheating' | 'overloaded';
export type HealthWarning = 'lowSpace' | 'congested' | DeviceWarning;
export type OutputAlert = 'failed' | 'dropped' | 'notStarted' | HealthWarning;

/** What the top bar shows. */
export interface OutputSummaryState {
  /** Streams decide it first, then recorders, then NDI and HDMI outputs. */
  phase: 'live' | 'reconnecting' | 'starting' | 'recording' | 'ndi' | 'hdmi' | 'error' | 'idle';
  /** The most urgent problem that `phase` does not already state. */
  alert: OutputAlert | null;
  /** The earliest start of the live outputs that decide `phase`. */
  startedAtMs: number | null;
  /** The next reconnect attempt of any stream. */
  retryAtMs: number | null;
  isRecording: boolean;
  /** Whether "Go live" would start an output. */
  canStartMore: boolean;
  /** The sum over the live streams. */
  bitrateKbps: number;
  /** The maximum over the live streams. */
  congestion: number;
}

type Phase = OutputSummaryState['phase'];

const STREAM_KINDS: OutputKind[] = ['rtmp', 'srt'];

/** The first rule that an output matches gives the phase. */
const PHASE_RULES: { phase: Phase; kinds: OutputKind[]; state: OutputStatus['state'] }[] = [
  { phase: 'live', kinds: STREAM_KINDS, state: 'live' },
  { phase: 'reconnecting', kinds: STREAM_KINDS, state: 'reconnecting' },
  { phase: 'starting', kinds: STREAM_KINDS, state: 'starting' },
  { phase: 'recording', kinds: ['record'], state: 'live' },
  { phase: 'starting', kinds: ['record'], state: 'starting' },
  { phase: 'starting', kinds: ['record'], state: 'reconnecting' },
  { phase: 'ndi', kinds: ['ndi'], state: 'live' },
  { phase: 'hdmi', kinds: ['hdmi'], state: 'live' },
  { phase: 'error', kinds: [...STREAM_KINDS, 'record'], state: 'error' },
];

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

function findFault(statuses: OutputStatus[], phase: Phase): OutputAlert | null {
  if (hasState(statuses, 'error')) {
    return phase === 'error' ? null : 'failed';
  }
  if (hasState(statuses, 'reconnecting')) {
    return phase === 'reconnecting' ? null : 'dropped';
  }
  return phase !== 'idle' && statuses.some(isFaultStatus) ? 'notStarted' : null;
}

export function canStartMoreOutputs(outputs: readonly Output[], state: OutputState): boolean {
  return outputs.some(
    ({ id, isEnabled }) => isEnabled && !isOutputActive(getOutputStatus(state, id)),
  );
}

export function summarizeOutputs(
  outputs: readonly Output[],
  state: OutputState,
): OutputSummaryState {
  const getStatuses = (kinds: OutputKind[]): OutputStatus[] =>
    outputs.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => getOutputStatus(state, id));
  const allStatuses = outputs.map(({ id }) => getOutputStatus(state, id));
  const phaseRule = PHASE_RULES.find((rule) => hasState(getStatuses(rule.kinds), rule.state));
  const phase = phaseRule?.phase ?? 'idle';
  const streamHealth = getLiveStreamHealth(outputs, state);
  return {
    phase,
    alert: findFault(allStatuses, phase) ?? listHealthWarnings(outputs, state)[0] ?? null,
    startedAtMs: findMinimum(
      getStatuses(phaseRule?.kinds ?? []).flatMap((status) =>
        status.state === 'live' ? status.startedAtMs : [],
      ),
    ),
    retryAtMs: findMinimum(
      getStatuses(STREAM_KINDS).flatMap((status) =>
        status.state === 'reconnecting' ? (status.retryAtMs ?? []) : [],
      ),
    ),
    isRecording: hasState(getStatuses(['record']), 'live'),
    canStartMore: canStartMoreOutputs(outputs, state),
    bitrateKbps: streamHealth.reduce((sum, { bitrateKbps }) => sum + (bitrateKbps ?? 0), 0),
    congestion: Math.max(0, ...streamHealth.map(({ congestion }) => congestion)),
  };
}
