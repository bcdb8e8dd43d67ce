import { useCallback, useEffect } from 'react';
import { accountStorage, observeItem, useObservedValuesStore } from '../../store/accountStorage';
import { logStorageError } from '../../store/deviceStorage';

/**
 * A JSON value in `accountStorage`, shared by every component that uses `key`. `value` is null
 * until `isLoaded`, and when nothing is stored. `setValue` takes a value (null deletes it) or an
 * updater function, and renders before the write finishes.
 */
export function useAccountStorage(key) {
  const value = useObservedValuesStore((values) => values[key]);
  const isLoaded = value !== undefined;

  useEffect(() => {
    if (!isLoaded) observeItem(key);
  }, [key, isLoaded]);

  const setValue = useCallback(
    (update) => {
      const currentValue = useObservedValuesStore.getState()[key] ?? null;
      const nextValue = typeof update === 'function' ? update(currentValue) : update;
      return accountStorage.setItem(key, nextValue ?? null).catch(logStorageError);
    },
    [key],
  );

  return { value: value ?? null, isLoaded, setValue };
}
