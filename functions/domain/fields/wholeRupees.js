import * as z from 'zod/mini';
import { PAISE_PER_RUPEE } from '../money.js';
import { rupees } from './rupees.js';

/** Parses an amount in whole rupees to integer paise. */
export const wholeRupees = z.pipe(
  rupees,
  z.number().check(z.multipleOf(PAISE_PER_RUPEE, 'amount_not_whole')),
);
