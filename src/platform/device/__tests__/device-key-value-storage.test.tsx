import { deviceKeyValueStorage } from '../device-key-value-storage';

// The library's JavaScript runs; only its native module is replaced.
jest.mock('react-native', () => {
  const rows = new Map<string, string>();
  const nativeModule = {
    legacy_multiGet: async (keys: string[]) => keys.map((key) => [key, rows.get(key) ?? null]),
    legacy_multiSet: async (entries: [string, string][]) =>
      entries.forEach(([key, value]) => rows.set(key, value)),
    legacy_multiRemove: async (keys: string[]) => keys.forEach((key) => rows.delete(key)),
  };
  return { TurboModuleRegistry: { get: () => nativeModule } };
});

it('reads the value that was stored', async () => {
  await deviceKeyValueStorage.setItem('theme', 'dark');
  expect(await deviceKeyValueStorage.getItem('theme')).toBe('dark');
});

it('reads a removed key as null', async () => {
  await deviceKeyValueStorage.setItem('theme', 'dark');
  await deviceKeyValueStorage.removeItem('theme');
  expect(await deviceKeyValueStorage.getItem('theme')).toBeNull();
});
