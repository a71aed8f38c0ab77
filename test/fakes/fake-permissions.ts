import type { PermissionName, PermissionStatus } from '../../src/platform/permissions';

/** Grants everything until a test changes `statuses`. */
export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    localNetwork: 'granted',
  };
  const getStatus = async (name: PermissionName) => statuses[name];
  return {
    statuses,
    checkPermission: getStatus,
    requestPermission: getStatus,
    openSettings: async () => undefined,
  };
}
