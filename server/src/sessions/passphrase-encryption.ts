import type { Cipher } from '../db/cipher.js';
import type { Participant } from './participant-store.js';
import type { CameraSettings } from './protocol.js';

function replacePassphrase(settings: CameraSettings, passphrase: string): CameraSettings {
  return { ...settings, srt: { ...settings.srt, passphrase } };
}

export function encryptPassphrase(cipher: Cipher, settings: CameraSettings): CameraSettings {
  return replacePassphrase(settings, cipher.encryptText(settings.srt.passphrase));
}

/**
 * A camera whose passphrase was encrypted with another key appears as pending, until its operator
 * reconnects and sends `accept` again.
 */
export function decryptPassphrase(cipher: Cipher, camera: Participant): Participant {
  if (!camera.settings) {
    return camera;
  }
  const passphrase = cipher.decryptText(camera.settings.srt.passphrase);
  const settings = passphrase === null ? null : replacePassphrase(camera.settings, passphrase);
  return { ...camera, settings };
}
