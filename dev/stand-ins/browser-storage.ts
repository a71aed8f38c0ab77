import type { SecureStorage } from '../../src/platform/storage';
import { deviceId } from '../preview-settings';

/** Stores plain text in `localStorage`, so real stream keys do not belong in the preview. */
export function createBrowserStorage(namespace: string): SecureStorage {
  const prefix = `${deviceId}:${namespace}:`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
