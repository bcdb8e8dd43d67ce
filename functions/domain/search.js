// Firestore allows one `array-contains` filter a query. A record stores the prefixes of its words;
// a query filters on its most selective word, and `matchesSearch` checks the other words.
const MAX_TOKEN_LENGTH = 12;
const YEAR_PATTERN = /^(19|20)\d\d$/;
const DEVANAGARI_ZERO = 0x0966;

/** Advocates write the same case with and without these words. */
const CONNECTOR_WORDS = ['v', 'vs', 'versus', 'बनाम', 'of', 'no', 'and'];

function splitWords(text) {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u093c|\p{Cf}/gu, '')
    .replace(/[०-९]/g, (digit) => String(digit.codePointAt(0) - DEVANAGARI_ZERO));
  const words = normalizedText.match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  return words.map((word) => word.replace(/^0+(?=\d)/, ''));
}

function listPrefixes(word) {
  const characters = [...word].slice(0, MAX_TOKEN_LENGTH);
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}

/** Each text also counts as one unspaced word, so that "cs comm" finds "C.S. (Comm)". */
export function buildSearchTokens(texts) {
  const wordLists = texts.filter(Boolean).map(splitWords);
  const words = wordLists.flatMap((wordList) => [...wordList, wordList.join('')]);
  return [...new Set(words.flatMap(listPrefixes))];
}

/** A serial number narrows a search more than a name does, and a name more than a year. */
function getSelectivity(word) {
  if (YEAR_PATTERN.test(word)) return 2.5;
  return /^\d/.test(word) ? word.length * 3 : word.length;
}

/** Returns `{ token, words }`, where `token` is the value to filter on, or null for a blank query. */
export function parseSearchQuery(text) {
  const allWords = splitWords(text).map((word) => listPrefixes(word).at(-1));
  const contentWords = allWords.filter((word) => !CONNECTOR_WORDS.includes(word));
  const words = contentWords.length > 0 ? contentWords : allWords;
  if (words.length === 0) return null;
  const [token] = [...words].sort((left, right) => getSelectivity(right) - getSelectivity(left));
  return { token, words };
}

export function matchesSearch({ searchTokens }, { words }) {
  return words.every((word) => searchTokens.includes(word));
}

export function buildTaskSearchTokens({ reference, caseNumber, caseTitle, cnr }) {
  const referenceCode = reference.slice('DS-'.length);
  return buildSearchTokens([reference, referenceCode, caseNumber, caseTitle, cnr]);
}
