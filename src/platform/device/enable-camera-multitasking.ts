import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import type { CameraRef } from 'react-native-vision-camera';
import type { CameraMultitasking } from '../../../specs/CameraMultitasking.nitro';

/**
 * Keeps an iPad's camera running beside another app. Call it from `onConfigured`, which precedes
 * the session's start.
 */
export function enableCameraMultitasking(camera: CameraRef | null): void {
  const previewOutput = camera?.preview?.previewOutput;
  if (Platform.OS === 'ios' && previewOutput) {
    const multitasking = NitroModules.createHybridObject<CameraMultitasking>('CameraMultitasking');
    multitasking.enableAccess(previewOutput);
  }
}
