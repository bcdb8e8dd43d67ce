import { useAccountStorage } from './useAccountStorage';

/**
 * The values of the unsent verification form, or null. Their key names the submission that they
 * would replace, so a form that has been submitted is never restored.
 */
export function useVerificationDraft(user) {
  const storageKey = `verificationDraft/${user.verificationId ?? 'first'}`;
  const { value: draft, isLoaded, setValue: saveDraft } = useAccountStorage(storageKey);
  return { storageKey, draft, isLoaded, saveDraft };
}
