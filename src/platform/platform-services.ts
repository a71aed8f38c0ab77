import type { DeviceClass } from '../domain/entitlement/gates';
import type { AppLifecycle } from './app-lifecycle';
import type { AudioDevices } from './audio-devices';
import type { BackgroundExecution } from './background-execution';
import type { Battery } from './battery';
import type { Billing } from './billing';
import type { CameraComponents } from './camera';
import type { ExternalDisplay } from './external-display';
import type { FileSharing } from './file-sharing';
import type { FileSystem } from './file-system';
import type { HardwareKeyboard } from './hardware-keyboard';
import type { KeepAwake } from './keep-awake';
import type { MediaEngine } from './media-engine';
import type { MediaPicker } from './media-picker';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { Rasterizer } from './rasterizer';
import type { OpenSocket } from './socket';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { ThermalState } from './thermal-state';
import type { VideoViewComponent } from './video-view';
import type { WebPageViewComponent } from './web-page-view';

/** Everything that the app needs from a device. The entry point hands it in. */
export interface PlatformServices {
  /** The Takedeck server's address, without a trailing slash. It is a build setting. */
  apiUrl: string;
  audioDevices: AudioDevices;
  backgroundExecution: BackgroundExecution;
  battery: Battery;
  billing: Billing;
  camera: CameraComponents;
  deviceClass: DeviceClass;
  /** The name or model by which its owner knows the device. */
  deviceName: string;
  engine: MediaEngine;
  externalDisplay: ExternalDisplay;
  fileSharing: FileSharing;
  fileSystem: FileSystem;
  keepAwake: KeepAwake;
  keyboard: HardwareKeyboard;
  keyValueStorage: KeyValueStorage;
  /** The user's preferred language, as a BCP 47 tag. */
  languageTag: string;
  /** The addresses of the terms of use and the privacy policy. They are build settings. */
  legalUrls: { terms: string; privacy: string };
  lifecycle: AppLifecycle;
  mediaPicker: MediaPicker;
  permissions: Permissions;
  network: Network;
  rasterizer: Rasterizer;
  openSocket: OpenSocket;
  secureStorage: SecureStorage;
  thermalState: ThermalState;
  VideoView: VideoViewComponent;
  WebPageView: WebPageViewComponent;
}
