import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'react-native-localize';
import type { PlatformServices } from '../platform-services';
import { createDeviceEngine } from './device-engine';
import { deviceFileSystem } from './device-file-system';
import { deviceLifecycle } from './device-lifecycle';
import { deviceMediaPicker } from './device-media-picker';
import { devicePermissions } from './device-permissions';
import { deviceSecureStorage } from './device-secure-storage';
import { DeviceVideoView } from './DeviceVideoView';

export function createDevicePlatform(): PlatformServices {
  return {
    engine: createDeviceEngine(),
    fileSystem: deviceFileSystem,
    keyValueStorage: AsyncStorage,
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    lifecycle: deviceLifecycle,
    mediaPicker: deviceMediaPicker,
    permissions: devicePermissions,
    secureStorage: deviceSecureStorage,
    VideoView: DeviceVideoView,
  };
}
