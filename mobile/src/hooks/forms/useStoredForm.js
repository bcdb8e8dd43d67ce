import { useCallback, useEffect } from 'react';

import { accountStorage } from '../../store/accountStorage';
import { logStorageError } from '../../store/deviceStorage';
import { useSchemaForm } from './useSchemaForm';

/**
 * `useSchemaForm` whose values survive a restart until `discardValues` is called. `defaultValues` must
 * keep its identity between renders.
 */
export function useStoredForm(schema, { storageKey, defaultValues }) {
  const { control, handleSubmit, subscribe, reset } = useSchemaForm(schema, {
    defaultValues: async () => (await accountStorage.getItem(storageKey)) ?? defaultValues,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // `name` is the edited field; it is undefined when the form is loaded or reset.
        callback({ name, values }) {
          if (name) accountStorage.setItem(storageKey, values).catch(logStorageError);
        },
      }),
    [subscribe, storageKey],
  );

  const discardValues = useCallback(() => {
    reset(defaultValues);
    accountStorage.removeItem(storageKey).catch(logStorageError);
  }, [reset, defaultValues, storageKey]);

  return { control, handleSubmit, discardValues };
}
