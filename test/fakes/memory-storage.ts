import type { SecureStorage } from '../../src/platform/storage';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage: SecureStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
  return { ...storage, values };
}
