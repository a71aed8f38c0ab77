import { MICROPHONE_ID, type AudioDevice } from '../../src/domain/audio/device-input';
import type { AudioDevices } from '../../src/platform/audio-devices';
import { createObservableValue } from '../../src/utils/observable-value';

export interface Tone {
  frequencyHz: number;
  amplitude: number;
}

const MICROPHONE: AudioDevice = { id: MICROPHONE_ID, name: 'Built-in microphone', channelCount: 1 };
export const USB_INTERFACE: AudioDevice = { id: 'usb:Stage 4', name: 'Stage 4', channelCount: 4 };

const inputs = createObservableValue([MICROPHONE]);
export const headphones = createObservableValue(false);
export const capturedDeviceId = createObservableValue<string | null>(null);

export function setUsbPlugged(isPlugged: boolean): void {
  inputs.setValue(isPlugged ? [MICROPHONE, USB_INTERFACE] : [MICROPHONE]);
}

/** Returns the steady tone on a 0-based channel of a simulated device. */
export function getChannelTone(channelIndex: number): Tone {
  return { frequencyHz: 220 + 110 * channelIndex, amplitude: 0.25 };
}

/** Whichever engine runs is given the tones of `capturedDeviceId`. Only the stand-in engine plays the monitor bus. */
export const simulatedAudioDevices: AudioDevices = {
  getInputs: inputs.getValue,
  subscribeToInputs: inputs.subscribe,
  startCapture: async (deviceId) => capturedDeviceId.setValue(deviceId),
  stopCapture: () => capturedDeviceId.setValue(null),
  hasHeadphones: headphones.getValue,
  subscribeToHeadphones: headphones.subscribe,
  startMonitor: () => undefined,
  stopMonitor: () => undefined,
};
