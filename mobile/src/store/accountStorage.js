import { create } from 'zustand';
import { deviceStorage } from './deviceStorage';
import { getActiveUserId } from './session';

const KEY_PREFIX = 'account/';

/** The current values of the keys that `useAccountStorage` has loaded. */
export const useObservedValuesStore = create(() => ({}));

/** Without an active account nothing runs, so a late write cannot outlive a wipe. */
async function runWithAccountKey(key, operation) {
  const userId = getActiveUserId();
  return userId ? operation(`${KEY_PREFIX}${userId}/${key}`) : null;
}

function writeItem(key, value) {
  return runWithAccountKey(key, (accountKey) => {
    if (key in useObservedValuesStore.getState()) useObservedValuesStore.setState({ [key]: value });
    return value === null
      ? deviceStorage.removeItem(accountKey)
      : deviceStorage.setItem(accountKey, value);
  });
}

/**
 * JSON values that belong to the signed-in account. All are deleted at sign-out, suspension and
 * erasure. A runner's key that contains a task's ID is also deleted when that task is cancelled.
 */
export const accountStorage = {
  getItem: (key) => runWithAccountKey(key, deviceStorage.getItem),
  setItem: writeItem,
  removeItem: (key) => writeItem(key, null),
};

/** Loads `key` into `useObservedValuesStore`, where it is undefined until it has been read. */
export async function observeItem(key) {
  if (key in useObservedValuesStore.getState()) return;
  useObservedValuesStore.setState({ [key]: undefined });
  const value = await accountStorage.getItem(key);
  const wasWrittenMeanwhile = useObservedValuesStore.getState()[key] !== undefined;
  if (!wasWrittenMeanwhile) useObservedValuesStore.setState({ [key]: value });
}

/** Deletes the values whose key contains `keyFragment`, or all values without one. */
export async function clearAccountStorage({ keyFragment = '' } = {}) {
  await deviceStorage.removeMatchingItems(
    (key) => key.startsWith(KEY_PREFIX) && key.includes(keyFragment),
  );
  const remainingEntries = Object.entries(useObservedValuesStore.getState()).filter(
    ([key]) => !key.includes(keyFragment),
  );
  useObservedValuesStore.setState(Object.fromEntries(remainingEntries), true);
}
