import * as z from 'zod/mini';
import { isBlank } from '../text.js';

function convertBlankToNull(input) {
  return typeof input === 'string' && isBlank(input) ? null : input;
}

/** Wraps `schema` so that blank text, null, undefined and a missing key all parse to null. */
export function makeOptional(schema) {
  return z.prefault(z.pipe(z.transform(convertBlankToNull), z.nullable(schema)), null);
}
