import { AppRegistry } from 'react-native';
import NativeOnAirService from '../../../specs/NativeOnAirService';
import type { BackgroundExecution } from '../background-execution';
import { deviceKeyValueStorage } from './device-key-value-storage';
import { requestNotificationPermission } from './device-permissions';

const HAS_PROMPTED_KEY = 'hasRequestedNotificationPermission';

/** Android runs timers in the background only while a headless task is unfinished. */
function keepTimersRunning(): Promise<void> {
  // JsTimerLock.kt finishes the task.
  return new Promise(() => undefined);
}

export function createDeviceBackgroundExecution(): BackgroundExecution {
  AppRegistry.registerHeadlessTask('KeepTimersRunning', () => keepTimersRunning);
  return {
    async requestOnAirNotification() {
      if (NativeOnAirService && (await deviceKeyValueStorage.getItem(HAS_PROMPTED_KEY)) === null) {
        await requestNotificationPermission();
        await deviceKeyValueStorage.setItem(HAS_PROMPTED_KEY, 'true');
      }
    },
    setOnAir: (isOnAir) => NativeOnAirService?.setOnAir(isOnAir),
  };
}
