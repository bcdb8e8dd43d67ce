import AsyncStorage from '@react-native-async-storage/async-storage';
import { logWarning } from './logWarning';

const FORMAT_VERSION = 1;
const KEY_PREFIX = `dasti/v${FORMAT_VERSION}/`;

/** JSON values in AsyncStorage, under keys that carry the stored format's version. */
export const deviceStorage = {
  /** Resolves to null when the value is missing or unreadable. */
  async getItem(key) {
    try {
      return JSON.parse(await AsyncStorage.getItem(KEY_PREFIX + key));
    } catch {
      return null;
    }
  },

  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value)),

  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),

  async removeMatchingItems(isMatch) {
    const storedKeys = await AsyncStorage.getAllKeys();
    const matchingKeys = storedKeys.filter(
      (key) => key.startsWith(KEY_PREFIX) && isMatch(key.slice(KEY_PREFIX.length)),
    );
    if (matchingKeys.length > 0) await AsyncStorage.multiRemove(matchingKeys);
  },
};

/** For best-effort writes: the app works without the value, for example on a full disk. */
export function logStorageError(error) {
  logWarning('Writing to device storage failed.', error);
}
