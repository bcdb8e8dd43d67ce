import { ID_PATTERN } from '@dasti/domain/ids';
import * as z from 'zod/mini';

export const idSchema = z.string('invalid').check(z.regex(ID_PATTERN, 'invalid'));

export const nonNegativeIntSchema = z.int('invalid').check(z.nonnegative('invalid'));
