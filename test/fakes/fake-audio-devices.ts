import { MICROPHONE_ID, type AudioDevice } from '../../src/domain/audio/device-input';
import { createObservableValue } from '../../src/utils/observable-value';

export const MICROPHONE: AudioDevice = { id: MICROPHONE_ID, name: 'Built-in', channelCount: 1 };
export const USB_INTERFACE: AudioDevice = { id: 'usb:Desk', name: 'Desk', channelCount: 4 };

/** Starts with the microphone alone and no headphones. */
export function createFakeAudioDevices() {
  const inputs = createObservableValue([MICROPHONE]);
  const headphones = createObservableValue(false);
  const state = {
    capturedDeviceId: null as string | null,
    isCaptureRefused: false,
    monitor: null as { allowsSpeaker: boolean } | null,
  };
  return {
    state,
    plugUsb: () => inputs.setValue([MICROPHONE, USB_INTERFACE]),
    unplugUsb: () => inputs.setValue([MICROPHONE]),
    setHeadphones: headphones.setValue,

    getInputs: inputs.getValue,
    subscribeToInputs: inputs.subscribe,
    async startCapture(deviceId: string) {
      state.capturedDeviceId = state.isCaptureRefused ? null : deviceId;
      if (state.isCaptureRefused) {
        throw new Error(`Cannot open ${deviceId}`);
      }
    },
    stopCapture: () => void (state.capturedDeviceId = null),
    hasHeadphones: headphones.getValue,
    subscribeToHeadphones: headphones.subscribe,
    startMonitor: (allowsSpeaker: boolean) => void (state.monitor = { allowsSpeaker }),
    stopMonitor: () => void (state.monitor = null),
  };
}
