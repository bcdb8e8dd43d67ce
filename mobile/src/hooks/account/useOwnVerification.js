import { getVerificationPath } from '../../api/queries/paths';
import { useLiveDocument } from '../server/useLiveDocument';

/** Watches the user's latest submission, or nothing when `verificationId` is null. */
export function useOwnVerification(verificationId) {
  return useLiveDocument(verificationId ? getVerificationPath(verificationId) : null, {
    persist: true,
  });
}
