import { getCameraName } from '../../domain/camera/camera-identity';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';

export function useCameraName(): string {
  const { deviceName } = useRuntime().platform;
  return useAppStore('preferences', ({ cameraName }) => getCameraName(cameraName, deviceName));
}
