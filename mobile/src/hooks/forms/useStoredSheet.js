import { useAccountStorage } from '../account/useAccountStorage';

/** The open state of a sheet with a FileField. It survives Android destroying the app meanwhile. */
export function useStoredSheet(storageKey) {
  const { value, setValue } = useAccountStorage(storageKey);
  return { isOpen: value === true, open: () => setValue(true), close: () => setValue(null) };
}
