import type { Destination } from '../../../domain/engine/output-protocol';
import { i18n } from '../../../i18n';
import type { MediaEngine } from '../../../platform/media-engine';
import type { OutputRun, RunListener, RunSettings } from './output-driver';

interface EngineRunListener extends RunListener {
  /** Called once the engine has closed the connection or file, after a stop or a failure. */
  onClosed?(status: 'stopped' | 'failed'): void;
}

/** Has the engine encode a feed and write it to `destination`. */
export function startEngineRun(
  engine: MediaEngine,
  destination: Destination,
  settings: RunSettings,
  listener: EngineRunListener,
): OutputRun {
  const { runId } = settings;
  const unsubscribe = engine.subscribeToEvents((event) => {
    if (event.type === 'outputStats' && event.runId === runId) {
      listener.onStats(event);
    }
    if (event.type !== 'outputStatus' || event.runId !== runId) {
      return;
    }
    if (event.status === 'live') {
      listener.onLive();
      return;
    }
    unsubscribe();
    // A `stopped` that the app did not ask for is a failure too.
    const errorCode = event.status === 'failed' ? event.errorCode : 'interrupted';
    listener.onFailure(i18n.t(`outputs.errors.${errorCode}`));
    listener.onClosed?.(event.status);
  });
  engine.sendCommand({ type: 'startOutput', destination, ...settings });

  return {
    setFeed: (feed) => engine.sendCommand({ type: 'setOutputFeed', runId, feed }),
    stop: () => engine.sendCommand({ type: 'stopOutput', runId }),
  };
}
