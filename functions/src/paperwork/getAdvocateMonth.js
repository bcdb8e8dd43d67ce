import { month as monthField } from '@dasti/domain/fields/month';
import * as z from 'zod/mini';
import { sumField } from '../core/sumFields.js';
import { queryAdvocateMonth } from './advocateStatement.js';

/** The totals of the advocate's statement, from the same queries. */
export const getAdvocateMonth = {
  roles: ['advocate'],
  allowSuspended: true,
  input: z.object({ month: monthField }),
  async run(context, { month }) {
    const [paidPaise, refundedPaise] = await Promise.all([
      sumField(queryAdvocateMonth(context, 'payments', month), 'amountPaise'),
      sumField(queryAdvocateMonth(context, 'refunds', month), 'amountPaise'),
    ]);
    return { paidPaise, refundedPaise, netPaise: paidPaise - refundedPaise };
  },
};
