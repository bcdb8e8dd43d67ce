import { ABANDONED_DATA_TTL_MS } from '@dasti/domain/limits';
import { useCallback } from 'react';

import { getServerNow } from '../../store/serverClock';
import { useAccountStorage } from '../account/useAccountStorage';

const STORAGE_KEY = 'drafts';
const NO_DRAFTS = [];

export function hasUnsavedInput({ values, savedVersion }) {
  return values.court !== null && savedVersion === null;
}

/** Each write also deletes the drafts that are empty, saved on the server or expired. */
function getOtherDrafts(storedDrafts, taskId) {
  const minUpdatedAt = getServerNow() - ABANDONED_DATA_TTL_MS;
  return (storedDrafts ?? NO_DRAFTS).filter(
    (draft) => draft.id !== taskId && hasUnsavedInput(draft) && draft.updatedAt > minUpdatedAt,
  );
}

/**
 * The wizard's input on this device, newest first. A local draft is
 * `{ id, values, updatedAt, isOnServer, savedVersion }`. `savedVersion` is the task version that
 * holds `values`, or null while they are unsaved.
 */
export function useLocalDrafts() {
  const { value, isLoaded, setValue } = useAccountStorage(STORAGE_KEY);

  const putLocalDraft = useCallback(
    ({ id, values, isOnServer = false, savedVersion = null }) => {
      const draft = { id, values, isOnServer, savedVersion, updatedAt: getServerNow() };
      setValue((storedDrafts) => [draft, ...getOtherDrafts(storedDrafts, id)]);
    },
    [setValue],
  );

  function deleteLocalDraft(taskId) {
    setValue((storedDrafts) => getOtherDrafts(storedDrafts, taskId));
  }

  return { localDrafts: value ?? NO_DRAFTS, isLoaded, putLocalDraft, deleteLocalDraft };
}
