/** Replaces erased text. It needs no translation, so screens, PDFs and CSVs show it as stored. */
export const ERASED_TEXT = '***';

const WORD_CHARACTER = '[\\p{L}\\p{M}\\d]';
const NATIONAL_NUMBER_LENGTH = 10;

function escapePattern(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function buildPhonePattern(phone) {
  const digits = [...phone.slice(-NATIONAL_NUMBER_LENGTH)];
  return `(?:\\+?91[ -]?|0)?${digits.join('[ -]?')}`;
}

/** Initials are left out, because masking a single letter would damage unrelated text. */
function listNameWords(fullName) {
  return fullName?.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
}

/** Returns a function that masks a user's identifiers in text that someone else wrote. */
export function createTextMask({ fullName, email, phone, enrolmentId, upiId }) {
  const patterns = [
    ...[email, enrolmentId, upiId].filter(Boolean).map(escapePattern),
    ...(phone ? [buildPhonePattern(phone)] : []),
    ...listNameWords(fullName),
  ];
  if (patterns.length === 0) return (text) => text;

  const identifierPattern = new RegExp(
    `(?<!${WORD_CHARACTER})(?:${patterns.join('|')})(?!${WORD_CHARACTER})`,
    'giu',
  );
  return (text) => text?.replace(identifierPattern, ERASED_TEXT) ?? null;
}
