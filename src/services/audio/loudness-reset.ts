import { isStreamOutput } from '../../domain/output/output-schema';
import { getOutputStatus, isOutputActive, type OutputState } from '../../stores/output-store';
import type { ServiceContext } from '../service-context';

/** Restarts the loudness measurement with the first stream, but not with a reconnection. */
export function startLoudnessReset({ platform, stores }: ServiceContext): void {
  function isStreaming(state: OutputState): boolean {
    const streams = stores.document.getState().document?.outputs.filter(isStreamOutput) ?? [];
    return streams.some(({ id }) => isOutputActive(getOutputStatus(state, id)));
  }
  stores.outputs.subscribe((state, previous) => {
    if (isStreaming(state) && !isStreaming(previous)) {
      platform.engine.sendCommand({ type: 'resetLoudness' });
    }
  });
}
