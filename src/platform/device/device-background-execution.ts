import { AppRegistry } from 'react-native';
import NativeOnAirService from '../../../specs/NativeOnAirService';
import type { BackgroundExecution } from '../background-execution';

/** Android runs timers in the background only while a headless task is unfinished. */
function runOnAirTask(): Promise<void> {
  // The service finishes the task when it stops.
  return new Promise(() => undefined);
}

export function createDeviceBackgroundExecution(): BackgroundExecution {
  AppRegistry.registerHeadlessTask('OnAir', () => runOnAirTask);
  return { setOnAir: (isOnAir) => NativeOnAirService?.setOnAir(isOnAir) };
}
