import * as Keychain from 'react-native-keychain';
import { deviceSecureStorage } from '../device-secure-storage';

const mockPasswords = new Map<string, string>();

// Like the library, it keeps one password per service and resolves to false for a missing one.
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockPasswords.set(service, password);
    return { service };
  }),
  getGenericPassword: async ({ service }: { service: string }) =>
    mockPasswords.has(service) && { password: mockPasswords.get(service) },
  resetGenericPassword: async ({ service }: { service: string }) => mockPasswords.delete(service),
  getAllGenericPasswordServices: async () => [...mockPasswords.keys()],
}));

beforeEach(() => mockPasswords.clear());

it('keeps a value for each key', async () => {
  await deviceSecureStorage.setItem('first', 'one');
  await deviceSecureStorage.setItem('second', 'two');
  expect(await deviceSecureStorage.getItem('first')).toBe('one');
});

it('returns null for a missing key', async () => {
  expect(await deviceSecureStorage.getItem('missing')).toBeNull();
});

it('lists the keys that remain after a removal', async () => {
  await deviceSecureStorage.setItem('first', 'one');
  await deviceSecureStorage.setItem('second', 'two');
  await deviceSecureStorage.removeItem('first');
  expect(await deviceSecureStorage.getAllKeys()).toEqual(['second']);
});

it('stores a value on this device only, readable while the screen is locked', async () => {
  await deviceSecureStorage.setItem('key', 'value');
  expect(jest.mocked(Keychain.setGenericPassword).mock.lastCall![2]?.accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('rejects when the library resolves to false', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);
  await expect(deviceSecureStorage.setItem('key', 'value')).rejects.toThrow('service key');
});
