import { useTranslation } from 'react-i18next';
import { isStreamOutput, type Output } from '../../domain/output/output-schema';
import type { OutputStatus } from '../../domain/output/output-status';
import { useAppStore } from '../../hooks/use-runtime';
import { getOutputStatus, isOutputActive } from '../../stores/output-store';
import type { PillTone } from '../StatusPill';

export interface OutputCondition {
  status: OutputStatus;
  isActive: boolean;
  /** Why Start is disabled. */
  unavailableReason: string | undefined;
  label: string;
  tone: PillTone;
  /** The cause of a refusal, drop or error. */
  message: string | undefined;
}

const STATE_TONES: Record<OutputStatus['state'], PillTone> = {
  idle: 'neutral',
  starting: 'accent',
  live: 'onAir',
  reconnecting: 'warning',
  error: 'danger',
};

function getStatusMessage(status: OutputStatus): string | undefined {
  if (status.state === 'idle') {
    return status.validationMessage;
  }
  return 'message' in status ? status.message : undefined;
}

/** Describes an output's state in the operator's words. */
export function useOutputCondition(output: Output): OutputCondition {
  const { t } = useTranslation();
  const status = useAppStore('outputs', (state) => getOutputStatus(state, output.id));
  const unavailableReason =
    useAppStore('outputs', (state) => state.unavailableReasons[output.kind]) ?? undefined;

  function getLabel(): string {
    if (unavailableReason && isStreamOutput(output) && status.state === 'idle') {
      return t('outputs.offline');
    }
    if (unavailableReason && !isStreamOutput(output)) {
      return t('outputs.notAvailable');
    }
    return status.state === 'live' && output.kind === 'record'
      ? t('outputs.recordingState')
      : t(`outputs.states.${status.state}`);
  }

  return {
    status,
    isActive: isOutputActive(status),
    unavailableReason,
    label: getLabel(),
    tone: STATE_TONES[status.state],
    message: getStatusMessage(status),
  };
}
