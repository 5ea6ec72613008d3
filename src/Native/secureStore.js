import * as Keychain from 'react-native-keychain';

/** Strings in the iOS keychain or the Android keystore, one service per key. */
export const secureStore = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: key,
      // A sync can outlast the screen lock, and a token must not reach a backup.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keystore did not store key "${key}".`);
    }
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
