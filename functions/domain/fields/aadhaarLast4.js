import { createIdentifierField } from './createField.js';
import { stripLabel } from './stripLabel.js';

const AADHAAR_LENGTH = 12;
const STORED_DIGIT_COUNT = 4;
const LABEL_PATTERN = /^(?:aa?dhaa?r|uid|आधार)/i;
const LEADING_MASK_PATTERN = /^[x×*•●·#_.]+/i;

export const aadhaarLast4 = createIdentifierField((text, reject) => {
  if (text.replace(/\D/g, '').length >= AADHAAR_LENGTH) return reject('aadhaar_whole_number');

  const digits = stripLabel(text, LABEL_PATTERN)
    .replace(/[ -]/g, '')
    .replace(LEADING_MASK_PATTERN, '');
  if (!/^\d+$/.test(digits)) return reject('digits_only');
  if (digits.length === STORED_DIGIT_COUNT) return digits;
  return reject('digit_count', { expectedLength: STORED_DIGIT_COUNT, actualLength: digits.length });
});
