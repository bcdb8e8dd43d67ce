// A backup code is too long to guess, so no attempt limit applies to it, and a newer code does not
// replace it. Strangers who exhaust an address's limits therefore cannot lock its owner out.
import { CODE_REQUEST_LIMITS } from './signInLimits.js';

/** The requests that exhaust a limit mail backup codes, which must last until that limit resets. */
export const BACKUP_CODE_TTL_MS = CODE_REQUEST_LIMITS.windowMs;

/** No group has the length of a sign-in code, which mail apps detect for autofill. */
export function formatBackupCode(backupCode) {
  return backupCode.match(/\d{5}/g).join('-');
}

/** `codeRecord` may be null, or from a release without `backupCodes`. */
export function listUnexpiredBackupCodes(codeRecord, now) {
  return (codeRecord?.backupCodes ?? []).filter(({ expiresAt }) => now < expiresAt);
}
