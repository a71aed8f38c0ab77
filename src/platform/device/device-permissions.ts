import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import NativeLocalNetwork from '../../../specs/NativeLocalNetwork';
import type { CapturePermission, Permissions, PermissionStatus } from '../permissions';

/** The library's `denied` means that a request can still prompt. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'granted',
  blocked: 'denied',
  unavailable: 'denied',
};

function getSystemPermission(name: CapturePermission): Permission {
  const permissions =
    Platform.OS === 'ios'
      ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
      : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };
  return permissions[name];
}

async function requestLocalNetwork(): Promise<PermissionStatus> {
  return !NativeLocalNetwork || (await NativeLocalNetwork.requestAccess()) ? 'granted' : 'denied';
}

export const devicePermissions: Permissions = {
  checkPermission: async (name) => STATUSES[await check(getSystemPermission(name))],
  requestPermission: async (name) =>
    name === 'localNetwork'
      ? requestLocalNetwork()
      : STATUSES[await request(getSystemPermission(name))],
  openSettings: () => openSettings('application'),
};
