import { createTimer } from '../../utils/create-timer';
import type { ServiceContext } from '../service-context';

const POLL_INTERVAL_MS = 30_000;

/** Keeps `batteryPercent` current in camera mode. */
export function startBatteryMonitor({ platform, stores }: ServiceContext): void {
  const timer = createTimer();

  function readBattery(): void {
    platform.battery
      .getPercent()
      .then((batteryPercent) => stores.cameraMode.setState({ batteryPercent }), console.warn);
  }

  stores.cameraMode.subscribe(({ settings }, previous) => {
    if (!settings) {
      timer.cancel();
    } else if (!previous.settings) {
      readBattery();
      timer.startInterval(readBattery, POLL_INTERVAL_MS);
    }
  });
}
