import type { HybridObject } from 'react-native-nitro-modules';
import type { CameraOutput } from 'react-native-vision-camera';

/** iOS only. VisionCamera does not expose `isMultitaskingCameraAccessEnabled`. */
export interface CameraMultitasking extends HybridObject<{ ios: 'swift' }> {
  /**
   * Lets the session of `previewOutput` run while another app shares the screen, if the device
   * supports it. Call it after the session is configured and before it starts.
   */
  enableAccess(previewOutput: CameraOutput): void;
}
