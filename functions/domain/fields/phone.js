import { createIdentifierField } from './createField.js';
import { stripLabel } from './stripLabel.js';

const NATIONAL_NUMBER_LENGTH = 10;
const LABEL_PATTERN = /^(?:mobile|mob|phone|ph|tel|cell|contact|whatsapp|\(m\)|m\b|मोबाइल|फ़?ोन)/i;

/** The country code and trunk zero. A bare 91 is a country code only before a whole number. */
const PREFIX_PATTERN = /^(?:\+91|0091|0?91(?=\d{10}))?0?/;
const FOREIGN_PREFIX_PATTERN = /^(?:\+|00)(?!91)/;

/** Parses an Indian mobile number to E.164. */
export const phone = createIdentifierField((typedText, reject) => {
  const text = stripLabel(typedText, LABEL_PATTERN).replace(/[ ().-]/g, '');
  if (text.replace(/\D/g, '').length >= 2 * NATIONAL_NUMBER_LENGTH) return reject('phone_multiple');
  if (!/^\+?\d+$/.test(text)) return reject('digits_only');
  if (FOREIGN_PREFIX_PATTERN.test(text)) return reject('phone_not_indian');

  const nationalNumber = text.replace(PREFIX_PATTERN, '');
  if (nationalNumber.length !== NATIONAL_NUMBER_LENGTH) {
    return reject('digit_count', {
      expectedLength: NATIONAL_NUMBER_LENGTH,
      actualLength: nationalNumber.length,
    });
  }
  return /^[6-9]/.test(nationalNumber) ? `+91${nationalNumber}` : reject('phone_not_mobile');
});
