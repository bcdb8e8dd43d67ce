import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

/** Keyed, so that a database dump allows no exhaustive search of codes or source addresses. */
export function computeKeyedHash({ signInCodeSecret }, ...parts) {
  return createHmac('sha256', signInCodeSecret).update(JSON.stringify(parts)).digest('hex');
}

export function getCodePath(settings, email) {
  return `signInCodes/${computeKeyedHash(settings, email)}`;
}

export function generateCode(length) {
  return Array.from({ length }, () => randomInt(10)).join('');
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
