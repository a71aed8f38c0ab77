import { hasActiveOutput } from '../../stores/output-store';
import type { ServiceContext } from '../service-context';

/** Keeps the account store's `deviceClass` and `runEntitlement` current. */
export function startAllowanceTracking({ platform, stores }: ServiceContext): void {
  stores.account.setState({ deviceClass: platform.deviceClass });
  stores.outputs.subscribe((outputs, previous) => {
    const isRunning = hasActiveOutput(outputs);
    if (isRunning !== hasActiveOutput(previous)) {
      stores.account.setState(({ entitlement }) => ({
        runEntitlement: isRunning ? entitlement : null,
      }));
    }
  });
  stores.account.subscribe(({ entitlement, runEntitlement }) => {
    if (entitlement === 'pro' && runEntitlement === 'free') {
      stores.account.setState({ runEntitlement: 'upgraded' });
    }
  });
}
