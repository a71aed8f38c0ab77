import type { EngineStats } from '../../domain/engine/protocol';
import { isEngineOverloaded, LOAD_REPORT_COUNT } from '../../domain/output/engine-load';
import { i18n } from '../../i18n';
import type { ServiceContext } from '../service-context';
import type { DeviceWarning } from './output-summary';

const STATE_KEYS = { overloaded: 'isEngineOverloaded', overheating: 'isOverheating' } as const;

/** Updates the load and thermal warnings with each engine report, and announces their start. */
export function startDeviceWarnings({ platform, stores }: ServiceContext): void {
  let loadReports: EngineStats[] = [];

  function updateWarning(warning: DeviceWarning, isActive: boolean): void {
    if (stores.outputs.getState()[STATE_KEYS[warning]] === isActive) {
      return;
    }
    stores.outputs.setState({ [STATE_KEYS[warning]]: isActive });
    if (isActive) {
      const message = i18n.t(`outputs.deviceWarnings.${warning}.toast`);
      stores.toasts.getState().showToast({ tone: 'warning', message });
    }
  }

  platform.engine.subscribeToEvents((event) => {
    if (event.type === 'engineStats') {
      loadReports = [...loadReports, event].slice(-LOAD_REPORT_COUNT);
      const wasOverloaded = stores.outputs.getState().isEngineOverloaded;
      updateWarning('overloaded', isEngineOverloaded(loadReports, wasOverloaded));
      updateWarning('overheating', platform.thermalState.isOverheating());
    }
  });
}
