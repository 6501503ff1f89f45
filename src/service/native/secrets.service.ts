import EncryptedStorage from 'react-native-encrypted-storage';
import type { Secrets } from '@/src/types/platform.type';

/** The Keychain's errSecItemNotFound. */
const NOT_FOUND = '-25300';

export const secrets: Secrets = {
  async get(key) {
    // iOS resolves `undefined` for a missing key, whatever the types say.
    return (await EncryptedStorage.getItem(key)) ?? null;
  },

  async set(key, value) {
    // Both platforms resolve with the secret itself; it goes no further.
    await EncryptedStorage.setItem(key, value);
  },

  async remove(key) {
    await EncryptedStorage.removeItem(key).catch((error: { code?: string }) => {
      if (error.code !== NOT_FOUND) {
        throw error;
      }
    });
  },

  clear: () => EncryptedStorage.clear(),
};
