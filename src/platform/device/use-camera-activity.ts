import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import NativeAppVisibility from '../../../specs/NativeAppVisibility';

function subscribeToVisibility(listener: () => void): () => void {
  const subscription =
    NativeAppVisibility?.onVisibilityChange(listener) ??
    AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppVisible(): boolean {
  return NativeAppVisibility?.isVisible() ?? AppState.currentState !== 'background';
}

/** Returns whether a camera may run. It keeps running under a system dialog or Control Center. */
export function useCameraActivity(): boolean {
  return useSyncExternalStore(subscribeToVisibility, isAppVisible);
}
