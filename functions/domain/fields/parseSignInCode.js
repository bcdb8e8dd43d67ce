import { SIGN_IN_CODE_LENGTH } from '../limits.js';
import { createIdentifierParser } from './createParser.js';

const SEPARATOR_PATTERN = /[ .-]/g;
const DIGIT_RUN_PATTERN = /\b\d(?:[ -]*\d)*\b/g;

/** Accepts the code alone, or a pasted sentence that contains exactly one run of its length. */
export const parseSignInCode = createIdentifierParser((text, reject) => {
  const candidates = (text.match(DIGIT_RUN_PATTERN) ?? [])
    .map((run) => run.replace(SEPARATOR_PATTERN, ''))
    .filter((run) => run.length === SIGN_IN_CODE_LENGTH);
  if (new Set(candidates).size === 1) return candidates[0];

  const digits = text.replace(SEPARATOR_PATTERN, '');
  if (!/^\d+$/.test(digits)) return reject('digits_only');
  if (digits.length === SIGN_IN_CODE_LENGTH) return digits;
  return reject('digit_count', {
    expectedLength: SIGN_IN_CODE_LENGTH,
    actualLength: digits.length,
  });
});
