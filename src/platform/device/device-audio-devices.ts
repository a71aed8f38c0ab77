import NativeAudioDevices from '../../../specs/NativeAudioDevices';
import type { AudioDevices } from '../audio-devices';

export const deviceAudioDevices: AudioDevices = {
  getInputs: () => NativeAudioDevices.getInputs(),
  subscribeToInputs(listener) {
    const subscription = NativeAudioDevices.onInputsChange(listener);
    return () => subscription.remove();
  },
  startCapture: (deviceId) => NativeAudioDevices.startCapture(deviceId),
  stopCapture: () => NativeAudioDevices.stopCapture(),
  hasHeadphones: () => NativeAudioDevices.hasHeadphones(),
  subscribeToHeadphones(listener) {
    const subscription = NativeAudioDevices.onHeadphonesChange(listener);
    return () => subscription.remove();
  },
  startMonitor: (allowsSpeaker) => NativeAudioDevices.startMonitor(allowsSpeaker),
  stopMonitor: () => NativeAudioDevices.stopMonitor(),
};
