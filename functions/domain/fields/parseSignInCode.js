import { BACKUP_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits.js';
import { createIdentifierParser } from './createParser.js';

const SEPARATOR_PATTERN = /[ .-]/g;
const DIGIT_RUN_PATTERN = /\b\d(?:[ -]*\d)*\b/g;

/** Accepts the code alone, or a pasted sentence that contains exactly one run of its length. */
function createCodeParser(expectedLength) {
  return createIdentifierParser((text, reject) => {
    const candidates = (text.match(DIGIT_RUN_PATTERN) ?? [])
      .map((run) => run.replace(SEPARATOR_PATTERN, ''))
      .filter((run) => run.length === expectedLength);
    if (new Set(candidates).size === 1) return candidates[0];

    const digits = text.replace(SEPARATOR_PATTERN, '');
    if (!/^\d+$/.test(digits)) return reject('digits_only');
    if (digits.length === expectedLength) return digits;
    return reject('digit_count', { expectedLength, actualLength: digits.length });
  });
}

export const parseSignInCode = createCodeParser(SIGN_IN_CODE_LENGTH);
export const parseBackupCode = createCodeParser(BACKUP_CODE_LENGTH);
