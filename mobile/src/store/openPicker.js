// Android can destroy the app while a picker is open. This record says which field opened it, as
// `{ groupKey, source, options, route }`.
import { accountStorage } from './accountStorage';
import { logStorageError } from './deviceStorage';

const STORAGE_KEY = 'openPicker';

export function loadOpenPicker() {
  return accountStorage.getItem(STORAGE_KEY);
}

export function saveOpenPicker(request) {
  return accountStorage.setItem(STORAGE_KEY, request).catch(logStorageError);
}
