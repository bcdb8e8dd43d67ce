import * as z from 'zod/mini';
import { createIdentifierParser, createParser } from './createParser.js';

/** Wraps a `createParser` function in the schema that converts typed text to a stored value. */
export function convertParserToField(parser) {
  return z.pipe(
    z.string({ error: ({ input }) => ((input ?? null) === null ? 'required' : 'invalid') }),
    z.transform((text, context) => {
      const { value, issue } = parser(text);
      if (!issue) return value;
      context.issues.push({ code: 'custom', input: text, ...issue });
      return z.NEVER;
    }),
  );
}

export function createField(parse) {
  return convertParserToField(createParser(parse));
}

export function createIdentifierField(parse) {
  return convertParserToField(createIdentifierParser(parse));
}
