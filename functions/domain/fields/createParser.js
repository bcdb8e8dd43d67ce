// Parsers do not import zod, so the sign-in screen can use them without loading it.
import { isBlank, normalizeIdentifier } from '../text.js';

/** Bounds the input of every regular expression, with room for a pasted label or sentence. */
const MAX_IDENTIFIER_LENGTH = 500;

function createRejection(cause, params) {
  return { issue: { message: cause, params } };
}

/**
 * Creates a function from typed text to `{ value }` or `{ issue }`. `parse(text, reject)` receives
 * non-blank text and returns the value, or `reject(cause, params)`. `cause` is a key of fields.json.
 */
export function createParser(parse) {
  return (text) => {
    const result = isBlank(text) ? createRejection('required') : parse(text, createRejection);
    return result.issue ? result : { value: result };
  };
}

/** `createParser` for identifiers and numbers: `parse` receives the `normalizeIdentifier` form. */
export function createIdentifierParser(parse) {
  return createParser((text, reject) =>
    text.length > MAX_IDENTIFIER_LENGTH
      ? reject('too_long', { maxLength: MAX_IDENTIFIER_LENGTH })
      : parse(normalizeIdentifier(text), reject),
  );
}
