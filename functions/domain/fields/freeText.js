import * as z from 'zod/mini';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import { countGraphemes, normalizeText } from '../text.js';
import { createField } from './createField.js';

/** The longest emoji has 15 code units. Without this bound, one grapheme could be of any size. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

function createTextField(name, { isMultiline = false } = {}) {
  const maxLength = MAX_TEXT_LENGTHS[name];
  return createField((typedText, reject) => {
    const text = normalizeText(typedText, { isMultiline });
    const isTooLong =
      text.length > maxLength * MAX_CODE_UNITS_PER_GRAPHEME || countGraphemes(text) > maxLength;
    return isTooLong ? reject('too_long', { maxLength }) : text;
  });
}

export const fullName = z.pipe(
  createTextField('fullName'),
  z.string().check(z.regex(/\p{L}/u, 'name_no_letters')),
);
export const caseNumber = createTextField('caseNumber');
export const caseTitle = createTextField('caseTitle');
export const courtRoom = createTextField('courtRoom');
export const filingNumber = createTextField('filingNumber');
export const bankReference = createTextField('bankReference');
export const instructions = createTextField('instructions', { isMultiline: true });
export const partyToServe = createTextField('partyToServe', { isMultiline: true });
export const papersToCopy = createTextField('papersToCopy', { isMultiline: true });
export const message = createTextField('message', { isMultiline: true });
export const reason = createTextField('reason', { isMultiline: true });
export const billingAddress = createTextField('billingAddress', { isMultiline: true });
