import type { OutputOfKind } from '../../../domain/output/output-schema';
import { i18n } from '../../../i18n';
import { getNdiOutputMode, isNdiUnavailable } from '../../../stores/ndi-store';
import type { ServiceContext } from '../../service-context';
import type { OutputDriver, OutputRun, RunListener, RunSettings } from './output-driver';

/** Sends HX3 if the build can, and otherwise full-bandwidth NDI. */
export function createNdiDriver({
  platform: { engine },
  stores,
}: ServiceContext): OutputDriver<OutputOfKind<'ndi'>> {
  function startRun(name: string, { runId, feed }: RunSettings, listener: RunListener): OutputRun {
    const unsubscribe = engine.subscribeToEvents((event) => {
      if (event.type !== 'ndiOutputStatus' || event.runId !== runId) {
        return;
      }
      if (event.status === 'live') {
        listener.onLive();
        return;
      }
      unsubscribe();
      listener.onFailure(
        event.status === 'failed'
          ? i18n.t(`ndi.output.errors.${event.errorCode}`)
          : i18n.t('outputs.errors.interrupted'),
      );
    });
    const mode = getNdiOutputMode(stores.ndi.getState());
    engine.sendCommand({ type: 'startNdiOutput', runId, feed, name, mode });
    return {
      setFeed: (nextFeed) =>
        engine.sendCommand({ type: 'setNdiOutputFeed', runId, feed: nextFeed }),
      stop: () => engine.sendCommand({ type: 'stopNdiOutput', runId }),
    };
  }

  return {
    recovery: 'fail',
    availability: {
      getUnavailableReason: () =>
        isNdiUnavailable(stores.ndi.getState()) ? i18n.t('ndi.output.errors.ndiUnavailable') : null,
      subscribe: (listener) =>
        stores.ndi.subscribe(
          ({ capabilities }, previous) => capabilities !== previous.capabilities && listener(),
        ),
    },
    prepareRun: async (output) => (settings, listener) => startRun(output.name, settings, listener),
  };
}
