import * as z from 'zod/mini';
import { isBlank, normalizeIdentifier } from '../text.js';

/** Bounds the input of every regular expression, with room for a pasted label or sentence. */
const MAX_IDENTIFIER_LENGTH = 500;

/**
 * Creates the schema that converts typed text to a stored value. `parse(text, reject)` receives
 * non-blank text and returns the value, or `reject(cause, params)`. `cause` is a key of fields.json.
 */
export function createField(parse) {
  return z.pipe(
    z.string({ error: ({ input }) => ((input ?? null) === null ? 'required' : 'invalid') }),
    z.transform((text, context) => {
      const reject = (cause, params) => {
        context.issues.push({ code: 'custom', message: cause, params, input: text });
        return z.NEVER;
      };
      return isBlank(text) ? reject('required') : parse(text, reject);
    }),
  );
}

/** `createField` for identifiers and numbers: `parse` receives the `normalizeIdentifier` form. */
export function createIdentifierField(parse) {
  return createField((text, reject) =>
    text.length > MAX_IDENTIFIER_LENGTH
      ? reject('too_long', { maxLength: MAX_IDENTIFIER_LENGTH })
      : parse(normalizeIdentifier(text), reject),
  );
}
