import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeAudioInput = {
  /**
   * `microphone` for the built-in microphone. For a USB interface, `usb:` and its product name, so
   * that it has the same id after every plug, in every port and on every device.
   */
  id: string;
  /** `portName` on iOS, `getProductName()` on Android. */
  name: string;
  /** The most channels that a capture delivers, 1 to 64. It is 1 for the built-in microphone. */
  channelCount: CodegenTypes.Int32;
};

/**
 * Owns the app's audio session: `playAndRecord` with `defaultToSpeaker` and `allowBluetoothA2DP`
 * on iOS, where no other category lists inputs; one `AudioRecord` and one `AudioTrack` on
 * Android. After an interruption, a route change or a reset of the media services, it restarts
 * whatever was running. It never asks for a permission.
 */
export interface Spec extends TurboModule {
  /**
   * Returns the built-in microphone, if there is one, and each USB input: the `builtInMic` and
   * `usbAudio` ports of `availableInputs` on iOS; the first `TYPE_BUILTIN_MIC` and every
   * `TYPE_USB_DEVICE` and `TYPE_USB_HEADSET` on Android. Of two with one id, it returns the first.
   */
  getInputs(): NativeAudioInput[];
  /** Emits the result of `getInputs` whenever it changes. */
  readonly onInputsChange: CodegenTypes.EventEmitter<NativeAudioInput[]>;

  /**
   * Captures all channels of one input, in place of the previous capture, since iOS has one input
   * at a time. Voice processing and automatic gain are off. Each buffer goes to
   * `PushedInputs::pushAudio(deviceId, ...)` as interleaved float at the hardware's rate, from a
   * thread that is not the real-time callback, with a timestamp from the clock that the camera
   * uses. Buffers are discarded while the system routes another input, so that unplugging an
   * interface never puts the built-in microphone on air.
   *
   * Rejects, with nothing captured, if the input is absent or cannot be opened.
   */
  startCapture(deviceId: string): Promise<void>;
  /** Does nothing without a capture. */
  stopCapture(): void;

  /** Returns whether the output is a wired, USB or Bluetooth device, rather than a speaker or HDMI. */
  hasHeadphones(): boolean;
  /** Emits the result of `hasHeadphones` whenever it changes. */
  readonly onHeadphonesChange: CodegenTypes.EventEmitter<boolean>;

  /**
   * Plays the engine's `MonitorAudioQueue` at 48 kHz in stereo; a second call only updates
   * `allowsSpeaker`. Unless `allowsSpeaker`, it plays silence whenever `hasHeadphones` is false,
   * without waiting for JavaScript, so that pulling the plug cannot cause feedback.
   */
  startMonitor(allowsSpeaker: boolean): void;
  /** Does nothing without a monitor. */
  stopMonitor(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioDevices');
