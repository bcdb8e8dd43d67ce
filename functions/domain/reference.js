/** Omits 0, 1, I, L, O and U, which are confused when a reference is read aloud or copied. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 6;
const REFERENCE_PATTERN = new RegExp(`^(?:DS)?([${ALPHABET}]{${CODE_LENGTH}})$`);

/** `getRandomInt(max)` returns an integer from 0 to `max - 1`. */
export function generateReference(getRandomInt) {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[getRandomInt(ALPHABET.length)],
  );
  return `DS-${characters.join('')}`;
}

/** Returns the stored form of a typed reference, or null when `text` is not one. */
export function parseReference(text) {
  const compactText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  const match = REFERENCE_PATTERN.exec(compactText);
  return match && `DS-${match[1]}`;
}
