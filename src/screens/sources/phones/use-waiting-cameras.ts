import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SessionCamera } from '../../../domain/camera/camera-session';
import { useRuntime } from '../../../hooks/use-runtime';
import { getWaitingCameras } from '../../../stores/camera-session-store';

export function useWaitingCameras(): SessionCamera[] {
  return useStore(useRuntime().stores.cameraSession, useShallow(getWaitingCameras));
}
