import { PAISE_PER_RUPEE } from '../money.js';
import { createIdentifierField } from './createField.js';
import { stripLabel } from './stripLabel.js';

const MAX_AMOUNT_PAISE = 100_00_00_000 * PAISE_PER_RUPEE;
const LABEL_PATTERN = /^(?:court fees?|fees?|amount|total)(?! ?-\d)/;
const CURRENCY = '(?:₹|inr|rupees?|rs|re|रुपये|रुपए|रुपया|रूपये|रु|रू)[.॰]?';
const PREFIX_PATTERN = new RegExp(`^(?:${CURRENCY} ?)+`);
const SUFFIX_PATTERN = new RegExp(`(?: ?(?:${CURRENCY}|only|मात्र|केवल|/ ?[-=]*))+$`);

/** Digits without separators, in Indian groups (1,00,000) or in international groups (100,000). */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d?(?:[, ]\d{2})*[, ]\d{3}|[1-9]\d{0,2}(?:[, ]\d{3})+)$/;

/** Parses an amount in rupees to integer paise. */
export const rupees = createIdentifierField((typedText, reject) => {
  // In "Rs .50" the dot could end the abbreviation or start the paise.
  if (/^\D+ \.\d/.test(typedText)) return reject('amount_format');

  const text = stripLabel(typedText.toLowerCase(), LABEL_PATTERN)
    .replace(PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '');
  if (/^-.*\d|^\(.*\d.*\)$/.test(text)) return reject('amount_negative');
  if (/\d,\d{1,2}$/.test(text)) return reject('amount_ambiguous_comma');

  const match = text.match(/^([\d, ]*)(?:\.(\d*))?$/);
  if (!match || !/\d/.test(text)) return reject('amount_format');
  const [, integerText, decimals = ''] = match;
  if (!INTEGER_PATTERN.test(integerText)) return reject('amount_format');
  if (decimals.length > 2) return reject('amount_decimals');

  const amountPaise = Number(integerText.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (amountPaise <= MAX_AMOUNT_PAISE) return amountPaise;
  return reject('amount_too_large', { maxPaise: MAX_AMOUNT_PAISE });
});
