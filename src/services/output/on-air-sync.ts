import { hasActiveOutput } from '../../stores/output-store';
import type { ServiceContext } from '../service-context';

/** Keeps the app running in the background while any output is live, recording or reconnecting. */
export function startOnAirSync({ platform, stores }: ServiceContext): void {
  stores.outputs.subscribe((state, previousState) => {
    const isOnAir = hasActiveOutput(state);
    if (isOnAir !== hasActiveOutput(previousState)) {
      platform.backgroundExecution.setOnAir(isOnAir);
    }
  });
}
