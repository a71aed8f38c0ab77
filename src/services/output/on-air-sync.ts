import { hasActiveOutput } from '../../stores/output-store';
import type { ServiceContext } from '../service-context';

/** Keeps the app running in the background while any output is live, recording or reconnecting. */
export function startOnAirSync({ platform, stores }: ServiceContext): void {
  // A show opens with no active output, so the prompt neither covers nor delays going live.
  stores.document.subscribe(({ document }, previous) => {
    if (document && !previous.document) {
      platform.backgroundExecution.requestOnAirNotification().catch(console.warn);
    }
  });
  stores.outputs.subscribe((state, previousState) => {
    const isOnAir = hasActiveOutput(state);
    if (isOnAir !== hasActiveOutput(previousState)) {
      platform.backgroundExecution.setOnAir(isOnAir);
    }
  });
}
