import { PAISE_PER_RUPEE } from '@dasti/domain/money';
import * as z from 'zod/mini';
import { nonNegativeIntSchema } from '../core/schemas.js';

const MAX_FEE_PAISE = 10_00_000 * PAISE_PER_RUPEE;

export const feeAmountSchema = nonNegativeIntSchema.check(
  z.refine((amountPaise) => amountPaise <= MAX_FEE_PAISE, {
    error: 'amount_too_large',
    params: { maxPaise: MAX_FEE_PAISE },
  }),
);

/** Paise that make whole rupees, so that every GST figure is exact. */
export const wholeRupeesSchema = feeAmountSchema.check(
  z.multipleOf(PAISE_PER_RUPEE, 'amount_not_whole'),
);
