import { STATE_CODES } from '../indianStates.js';
import { createIdentifierField } from './createField.js';
import { stripLabel } from './stripLabel.js';

const GSTIN_LENGTH = 15;
const RADIX = 36;
const LABEL_PATTERN = /^GST(?:IN)?(?: ?\/ ?UIN)?/;
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]{3}$/;

/** Luhn mod 36 over the first 14 characters. */
function calculateCheckCharacter(value) {
  const sum = [...value.slice(0, -1)]
    .map((character, index) => parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2))
    .reduce((total, product) => total + Math.floor(product / RADIX) + (product % RADIX), 0);
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase();
}

export const gstin = createIdentifierField((text, reject) => {
  const value = stripLabel(text.toUpperCase(), LABEL_PATTERN).replace(/[ /._-]/g, '');
  if (value.length !== GSTIN_LENGTH) {
    return reject('character_count', { expectedLength: GSTIN_LENGTH, actualLength: value.length });
  }
  if (!GSTIN_PATTERN.test(value)) return reject('gstin_format');
  if (!STATE_CODES.includes(value.slice(0, 2))) return reject('gstin_state');
  return value.endsWith(calculateCheckCharacter(value)) ? value : reject('gstin_checksum');
});
