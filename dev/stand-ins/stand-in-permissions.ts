import type { PermissionName, Permissions } from '../../src/platform/permissions';

/** The dev menu fills it. Opening Settings allows everything again. */
export const deniedPermissions = new Set<PermissionName>();

async function getStatus(name: PermissionName): Promise<'denied' | 'granted'> {
  return deniedPermissions.has(name) ? 'denied' : 'granted';
}

/** Signals what a return from the system's Settings does: the app enters the foreground. */
export function signalReturnFromSettings(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export const standInPermissions: Permissions = {
  checkPermission: getStatus,
  requestPermission: getStatus,
  async openSettings() {
    deniedPermissions.clear();
    signalReturnFromSettings();
  },
};
