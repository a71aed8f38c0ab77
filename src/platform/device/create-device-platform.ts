import { proProductId } from '../../../app.json';
import NativeBilling from '../../../specs/NativeBilling';
import type { PlatformServices } from '../platform-services';
import { openWebSocket } from '../socket';
import { deviceAudioDevices } from './device-audio-devices';
import { createDeviceBackgroundExecution } from './device-background-execution';
import { deviceBattery } from './device-battery';
import { createDeviceBilling } from './device-billing';
import { getApiUrl, getLegalUrls } from './device-build-settings';
import { getDeviceClass } from './device-class';
import { createDeviceEngine } from './device-engine';
import { deviceExternalDisplay } from './device-external-display';
import { deviceFileSharing } from './device-file-sharing';
import { deviceFileSystem } from './device-file-system';
import { deviceKeepAwake } from './device-keep-awake';
import { deviceKeyValueStorage } from './device-key-value-storage';
import { deviceKeyboard } from './device-keyboard';
import { getLanguageTag } from './device-language';
import { deviceLifecycle } from './device-lifecycle';
import { deviceMediaPicker } from './device-media-picker';
import { getDeviceName } from './device-name';
import { createDeviceNetwork } from './device-network';
import { devicePermissions } from './device-permissions';
import { deviceRasterizer } from './device-rasterizer';
import { deviceSecureStorage } from './device-secure-storage';
import { deviceThermalState } from './device-thermal-state';
import { DeviceCameraView } from './DeviceCameraView';
import { DeviceQrScanner } from './DeviceQrScanner';
import { DeviceVideoView } from './DeviceVideoView';
import { DeviceWebPageView } from './DeviceWebPageView';

export function createDevicePlatform(): PlatformServices {
  return {
    apiUrl: getApiUrl(),
    audioDevices: deviceAudioDevices,
    backgroundExecution: createDeviceBackgroundExecution(),
    battery: deviceBattery,
    billing: createDeviceBilling(NativeBilling, proProductId),
    camera: { CameraView: DeviceCameraView, QrScanner: DeviceQrScanner },
    deviceClass: getDeviceClass(),
    deviceName: getDeviceName(),
    engine: createDeviceEngine(),
    externalDisplay: deviceExternalDisplay,
    fileSharing: deviceFileSharing,
    fileSystem: deviceFileSystem,
    keepAwake: deviceKeepAwake,
    keyboard: deviceKeyboard,
    keyValueStorage: deviceKeyValueStorage,
    languageTag: getLanguageTag(),
    legalUrls: getLegalUrls(),
    lifecycle: deviceLifecycle,
    mediaPicker: deviceMediaPicker,
    permissions: devicePermissions,
    network: createDeviceNetwork(),
    rasterizer: deviceRasterizer,
    openSocket: openWebSocket,
    secureStorage: deviceSecureStorage,
    thermalState: deviceThermalState,
    VideoView: DeviceVideoView,
    WebPageView: DeviceWebPageView,
  };
}
