import type { HybridObject } from 'react-native-nitro-modules';
import type { CameraOutput } from 'react-native-vision-camera';

/** A Nitro spec, because VisionCamera takes custom outputs only as Nitro objects. */
export interface EngineCameraOutputFactory extends HybridObject<{
  ios: 'swift';
  android: 'kotlin';
}> {
  /**
   * Returns an output that also implements VisionCamera's `NativeCameraOutput`, with an
   * `AVCaptureVideoDataOutput` or a CameraX `ImageAnalysis` that discards late frames and targets
   * `width` by `height`. On its own queue it passes each frame to the engine's
   * `PushedInputs::pushPicture` under `sourceId`: as NV12, not mirrored, with the rotation that
   * `outputOrientation` implies, and with a timestamp from the clock that the microphone uses.
   */
  createOutput(sourceId: string, width: number, height: number): CameraOutput;
}
