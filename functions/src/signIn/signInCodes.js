import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@dasti/domain/limits';

/** Keyed, so that a database dump allows no exhaustive search of codes or source addresses. */
export function computeKeyedHash({ signInCodeSecret }, ...parts) {
  return createHmac('sha256', signInCodeSecret).update(JSON.stringify(parts)).digest('hex');
}

export function getCodePath(settings, email) {
  return `signInCodes/${computeKeyedHash(settings, email)}`;
}

export function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashCode(settings, { email, code }) {
  return computeKeyedHash(settings, email, code);
}

export function hashRedemption(settings, { email, code, requestId }) {
  return computeKeyedHash(settings, email, code, requestId);
}

export function areHashesEqual(leftHash, rightHash) {
  return timingSafeEqual(Buffer.from(leftHash), Buffer.from(rightHash));
}
