import type { PermissionName } from '../../src/platform/permissions';
import { deniedPermissions, signalReturnFromSettings } from '../stand-ins/stand-in-permissions';
import type { MenuAction } from './menu-actions';

function createDenyAction(label: string, name: PermissionName): MenuAction {
  return {
    label,
    run() {
      deniedPermissions.add(name);
      signalReturnFromSettings();
    },
  };
}

export const PERMISSION_ACTIONS: MenuAction[] = [
  createDenyAction('Deny camera', 'camera'),
  createDenyAction('Deny microphone', 'microphone'),
  createDenyAction('Deny local network', 'localNetwork'),
];
