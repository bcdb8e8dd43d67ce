import * as z from 'zod/mini';
import { createIdentifierField } from './createField.js';

const COUNT_RANGE = { min: 1, max: 50 };

const typedCount = createIdentifierField((text, reject) => {
  const count = Number(text.match(/^(\d+) ?(?:cop(?:y|ies)|sets?|कॉपी)?$/i)?.[1]);
  const isInRange = count >= COUNT_RANGE.min && count <= COUNT_RANGE.max;
  return isInRange ? count : reject('out_of_range', COUNT_RANGE);
});

/** Also accepts a number, because the server parses the app's parsed value again. */
export const copyCount = z.pipe(
  z.transform((input) => (typeof input === 'number' ? String(input) : input)),
  typedCount,
);
