import type { OutputStatus } from '../../domain/output/output-status';
import { i18n } from '../../i18n';
import { getOutputStatus } from '../../stores/output-store';
import type { Toast } from '../../stores/toast-store';
import type { ServiceContext } from '../service-context';
import { isRecordingOnLowSpace } from './output-summary';

function describeChange(name: string, status: OutputStatus, previous: OutputStatus): Toast | null {
  if (status.state === previous.state) {
    return null;
  }
  if (status.state === 'error') {
    const key = previous.state === 'starting' ? 'notStarted' : 'failed';
    return { tone: 'danger', message: i18n.t(`outputs.alerts.${key}`, { name, ...status }) };
  }
  if (status.state === 'reconnecting') {
    return { tone: 'warning', message: i18n.t('outputs.alerts.dropped', { name, ...status }) };
  }
  return status.state === 'live' && previous.state === 'reconnecting'
    ? { tone: 'success', message: i18n.t('outputs.alerts.restored', { name }) }
    : null;
}

/** Announces drops, recoveries, errors and low storage. */
export function startOutputAlerts({ stores }: ServiceContext): void {
  const { showToast } = stores.toasts.getState();

  stores.outputs.subscribe((state, previous) => {
    for (const { id, name } of stores.document.getState().document?.outputs ?? []) {
      const toast = describeChange(name, getOutputStatus(state, id), getOutputStatus(previous, id));
      if (toast) {
        showToast(toast);
      }
    }
    if (isRecordingOnLowSpace(state) && !isRecordingOnLowSpace(previous)) {
      showToast({ tone: 'warning', message: i18n.t('outputs.alerts.lowSpace') });
    }
  });
}
