import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../storage';

const ACCOUNT_NAME = 'takedeck';

export const deviceSecureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    // A stream must be able to reconnect while the screen is locked.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await Keychain.setGenericPassword(ACCOUNT_NAME, value, { service: key, accessible }))) {
      throw new Error(`setGenericPassword failed for service ${key}`);
    }
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
  getAllKeys: () => Keychain.getAllGenericPasswordServices(),
};
