import { useLiveDocument } from './useLiveDocument';

/** Watches the user's latest submission, or nothing when `verificationId` is null. */
export function useOwnVerification(verificationId) {
  return useLiveDocument(verificationId ? `verifications/${verificationId}` : null, {
    persist: true,
  });
}
