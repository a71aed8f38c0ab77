import type { ComponentType } from 'react';
import type { VideoFormat } from '../domain/engine/scene-protocol';

export type CameraFacing = 'back' | 'front';

/** Zoom factors are relative to the main lens, so an ultra-wide lens has a minimum near 0.5. */
export interface CameraCapabilities {
  minZoom: number;
  maxZoom: number;
  hasTorch: boolean;
}

/** Where the camera measures focus, exposure and white balance, in points from the view's origin. */
export interface Metering {
  x: number;
  y: number;
  /** Keeps all three as measured. Otherwise they follow the scene at that point. */
  isLocked: boolean;
}

export interface CameraViewProps {
  /** The engine's pushed source that receives the frames, upright and never mirrored. */
  sourceId: string;
  format: VideoFormat;
  facing: CameraFacing;
  zoom: number;
  isTorchOn: boolean;
  /** With null, the camera measures the whole picture. */
  metering: Metering | null;
  /** Called for each camera that starts, and again after an interruption. */
  onReady(capabilities: CameraCapabilities): void;
  /** The camera is absent, has failed, or is in use by another app. */
  onUnavailable(): void;
}

export interface QrScannerProps {
  /** Repeats for as long as a code is in view. */
  onScan(text: string): void;
  onUnavailable(): void;
}

/** Both views fill their parent, take no touches, and need the camera permission. */
export interface CameraComponents {
  CameraView: ComponentType<CameraViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
