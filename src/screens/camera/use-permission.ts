import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import type { CapturePermission, PermissionStatus } from '../../platform/permissions';

export interface PermissionState {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Follows a permission without prompting, also across a visit to the system's Settings. */
export function usePermission(name: CapturePermission): PermissionState {
  const { permissions, lifecycle } = useRuntime().platform;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      const result = await permissions.checkPermission(name);
      // Android reveals a final refusal only to a request, so a check must not undo it.
      setStatus((current) => (current === 'denied' && result !== 'granted' ? current : result));
    }
    void checkPermission();
    return lifecycle.subscribeToForeground((isForeground) => isForeground && checkPermission());
  }, [permissions, lifecycle, name]);

  const requestPermission = useCallback(
    async () => setStatus(await permissions.requestPermission(name)),
    [permissions, name],
  );
  return { status, requestPermission };
}
