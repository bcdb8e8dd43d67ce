import * as z from 'zod/mini';

/** Safe as one segment of a Firestore path or of an object key. */
export const idSchema = z.string('invalid').check(z.regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'invalid'));

export const versionSchema = z.int('invalid').check(z.nonnegative('invalid'));

export const paiseSchema = z.int('invalid').check(z.nonnegative('invalid'));
