import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { createIdentifierField } from './createField.js';
import { stripLabel } from './stripLabel.js';

const INDIA_CALLING_CODE = '91';
const NATIONAL_NUMBER_LENGTH = 10;
const LABEL_PATTERN = /^(?:mobile|mob|phone|ph|tel|cell|contact|whatsapp|\(m\)|m\b|मोबाइल|फ़?ोन)/i;

/** Parses an Indian mobile number to E.164. */
export const phone = createIdentifierField((typedText, reject) => {
  const text = stripLabel(typedText, LABEL_PATTERN).replace(/[ ().-]/g, '');
  if (text.replace(/\D/g, '').length >= 2 * NATIONAL_NUMBER_LENGTH) return reject('phone_multiple');
  if (!/^\+?\d+$/.test(text)) return reject('digits_only');

  const parsed = parsePhoneNumberFromString(text, 'IN');
  if (parsed && parsed.countryCallingCode !== INDIA_CALLING_CODE) return reject('phone_not_indian');
  const nationalNumber = parsed?.nationalNumber ?? text.replace(/^\+(?:91)?/, '');
  if (nationalNumber.length !== NATIONAL_NUMBER_LENGTH) {
    return reject('digit_count', {
      expectedLength: NATIONAL_NUMBER_LENGTH,
      actualLength: nationalNumber.length,
    });
  }
  if (!parsed) return reject('phone_not_indian');
  return /^[6-9]/.test(nationalNumber) ? parsed.number : reject('phone_not_mobile');
});
