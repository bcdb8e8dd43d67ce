export { countGraphemes } from 'unicode-segmenter/grapheme';

/** The code point of zero in the Arabic, Urdu, nine Indic and full-width digit blocks. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0xff10,
];

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cs}\p{Default_Ignorable_Code_Point}]/gu;

/** ZWNJ, ZWJ, variation selectors and flag tags, which shape Indic conjuncts and emoji. */
const SHAPING_PATTERN = /\p{Join_Control}|\p{Variation_Selector}|[\u{e0020}-\u{e007f}]/u;

export function toAsciiDigits(text) {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? digit : String(codePoint - zero);
  });
}

/**
 * Returns free text as it is stored and counted: NFC, trimmed, with single spaces and without
 * control or bidirectional characters. Line breaks are kept only when `isMultiline`.
 */
export function normalizeText(text, { isMultiline = false } = {}) {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(INVISIBLE_PATTERN, (character) =>
      '\n\t'.includes(character) || SHAPING_PATTERN.test(character) ? character : '',
    )
    .replace(isMultiline ? /[^\S\n]+/g : /\s+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim()
    .normalize('NFC');
}

/** Returns an identifier or a number with its digits, dashes, slashes and spaces in ASCII. */
export function normalizeIdentifier(text) {
  const visibleText = normalizeText(text).replace(INVISIBLE_PATTERN, '');
  return toAsciiDigits(normalizeText(visibleText.normalize('NFKC')))
    .replace(/\p{Dash}/gu, '-')
    .replace(/[\u2044\u2215\\]/g, '/');
}

export function isBlank(text) {
  return text.replace(INVISIBLE_PATTERN, '').trim() === '';
}
