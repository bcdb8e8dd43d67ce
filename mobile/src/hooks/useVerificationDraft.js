import { useCallback } from 'react';
import { getServerNow } from '../store/serverClock';
import { useAccountStorage } from './useAccountStorage';

/**
 * The unsent verification form, as `{ values, savedAt }`. Its key names the submission that it
 * would replace, so a form that has been submitted is never restored.
 */
export function useVerificationDraft(user) {
  const storageKey = `verificationDraft/${user.verificationId ?? 'first'}`;
  const { value: draft, isLoaded, setValue } = useAccountStorage(storageKey);
  const saveDraft = useCallback(
    (values) => setValue({ values, savedAt: getServerNow() }),
    [setValue],
  );
  return { storageKey, draft, isLoaded, saveDraft };
}
