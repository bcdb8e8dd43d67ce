import { PAISE_PER_RUPEE } from '@dasti/domain/money';
import * as z from 'zod/mini';
import { paiseSchema } from '../core/schemas.js';

const MAX_AMOUNT_PAISE = 10_00_000_00;

/** Paise that make whole rupees, so that every GST figure is exact. */
export const wholeRupeesSchema = paiseSchema.check(
  z.multipleOf(PAISE_PER_RUPEE, 'invalid'),
  z.maximum(MAX_AMOUNT_PAISE, 'invalid'),
);
