import { fitName } from '../document/fields';

/** Returns the name under which a device asks to join. */
export function getCameraName(customName: string | null, deviceName: string): string {
  return customName ?? fitName(deviceName);
}

/**
 * Returns a number from 100 to 999 that tells waiting phones of the same name apart. The phone and
 * the switcher each derive it from the server's random `cameraId`.
 */
export function getJoinNumber(cameraId: string): number {
  return (
    100 + [...cameraId].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 900, 0)
  );
}
