import { useCallback, useState } from 'react';
import type { CameraCapabilities, CameraFacing, Metering } from '../../platform/camera';

export interface LensState {
  facing: CameraFacing;
  zoom: number;
  isTorchOn: boolean;
  metering: Metering | null;
  /** Null until the camera has started. */
  capabilities: CameraCapabilities | null;
  isUnavailable: boolean;
}

export interface Lens extends LensState {
  updateLens(changes: Partial<LensState>): void;
  /** Changes to the other camera, with its default settings. */
  flipCamera(): void;
}

const INITIAL_STATE: LensState = {
  facing: 'back',
  zoom: 1,
  isTorchOn: false,
  metering: null,
  capabilities: null,
  isUnavailable: false,
};

/** The camera operator's settings, which last until they leave. */
export function useLens(): Lens {
  const [state, setState] = useState(INITIAL_STATE);
  const updateLens = useCallback(
    (changes: Partial<LensState>) => setState((current) => ({ ...current, ...changes })),
    [],
  );
  const flipCamera = (): void =>
    setState({ ...INITIAL_STATE, facing: state.facing === 'back' ? 'front' : 'back' });
  return { ...state, updateLens, flipCamera };
}
