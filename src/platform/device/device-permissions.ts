import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import NativeLocalNetwork from '../../../specs/NativeLocalNetwork';
import { createSerialQueue } from '../../utils/create-serial-queue';
import type { CapturePermission, Permissions, PermissionStatus } from '../permissions';

/** The library's `denied` means that a request can still prompt. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'granted',
  blocked: 'denied',
  unavailable: 'denied',
};

/** Android refuses a request while the prompt of another one is open. */
const enqueuePrompt = createSerialQueue();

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

export async function requestNotificationPermission(): Promise<void> {
  await enqueuePrompt(() => requestNotifications());
}

export const devicePermissions: Permissions = {
  checkPermission: async (name) => STATUSES[await check(getSystemPermission(name))],
  requestPermission: async (name) =>
    name === 'localNetwork'
      ? requestLocalNetwork()
      : STATUSES[await enqueuePrompt(() => request(getSystemPermission(name)))],
  openSettings: () => openSettings('application'),
};
