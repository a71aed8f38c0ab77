import { useEffect, useState } from 'react';
import { MICROPHONE_ID } from '../../domain/audio/device-input';
import { useRuntime } from '../../hooks/use-runtime';
import type { PermissionStatus } from '../../platform/permissions';

export type MicrophoneFault = 'microphoneDenied' | 'microphoneUnavailable';

/** Captures the microphone while the caller is mounted. Returns why there is no sound, or null. */
export function useMicrophone(permissionStatus: PermissionStatus | null): MicrophoneFault | null {
  const { audioDevices, lifecycle } = useRuntime().platform;
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (permissionStatus !== 'granted') {
      return;
    }
    function startCapture(): void {
      audioDevices.startCapture(MICROPHONE_ID).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      );
    }
    startCapture();
    // A phone call takes the microphone away.
    const unsubscribe = lifecycle.subscribeToForeground(
      (isForeground) => isForeground && startCapture(),
    );
    return () => {
      unsubscribe();
      audioDevices.stopCapture();
    };
  }, [audioDevices, lifecycle, permissionStatus]);

  if (permissionStatus === 'granted') {
    return hasFailed ? 'microphoneUnavailable' : null;
  }
  return permissionStatus === null ? null : 'microphoneDenied';
}
