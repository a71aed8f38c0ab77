import type { EngineStats } from '../../domain/engine/protocol';
import { isEngineOverloaded, LOAD_REPORT_COUNT } from '../../domain/output/engine-load';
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

/** Announces drops, recoveries, errors, low storage and heat, and maintains the load warning. */
export function startOutputAlerts({ platform, stores }: ServiceContext): void {
  const { showToast } = stores.toasts.getState();
  let loadReports: EngineStats[] = [];
  let wasOverheating = false;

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

  function announceOverheating(): void {
    const isOverheating = platform.thermalState.isOverheating();
    if (isOverheating && !wasOverheating) {
      showToast({ tone: 'warning', message: i18n.t('outputs.alerts.overheating') });
    }
    wasOverheating = isOverheating;
  }

  platform.engine.subscribeToEvents((event) => {
    if (event.type === 'engineStats') {
      announceOverheating();
      loadReports = [...loadReports, event].slice(-LOAD_REPORT_COUNT);
      const wasOverloaded = stores.outputs.getState().isEngineOverloaded;
      if (isEngineOverloaded(loadReports, wasOverloaded) !== wasOverloaded) {
        stores.outputs.setState({ isEngineOverloaded: !wasOverloaded });
      }
    }
  });
}
