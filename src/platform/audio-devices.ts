import type { AudioDevice } from '../domain/audio/device-input';

/** The microphone, USB interfaces and headphones. Subscriptions return a function that ends them. */
export interface AudioDevices {
  getInputs(): AudioDevice[];
  subscribeToInputs(listener: (devices: AudioDevice[]) => void): () => void;
  /**
   * Pushes the device's sound into the engine under `deviceId`, in place of the previous capture.
   * Needs the microphone permission. Rejects if the device cannot be opened.
   */
  startCapture(deviceId: string): Promise<void>;
  stopCapture(): void;
  hasHeadphones(): boolean;
  subscribeToHeadphones(listener: (hasHeadphones: boolean) => void): () => void;
  /** Plays the engine's monitor bus: on headphones, and without them only if `allowsSpeaker`. */
  startMonitor(allowsSpeaker: boolean): void;
  stopMonitor(): void;
}
