import { month as monthField } from '@dasti/domain/fields/month';
import { addMonthsToMonth } from '@dasti/domain/istDates';
import { CHART_MONTH_COUNT } from '@dasti/domain/limits';
import * as z from 'zod/mini';
import { whereEqual } from '../core/records.js';
import { sumField } from '../core/sumFields.js';
import { sumLines } from './earningLines.js';

export const getSummary = {
  roles: ['runner'],
  allowSuspended: true,
  input: z.object({ month: monthField }),
  async run({ db, actor }, { month }) {
    const filterOwn = (collection, filters) =>
      whereEqual(collection, { runnerId: actor.id, ...filters });
    const sumOwnLines = (filters) => sumLines(db, (collection) => filterOwn(collection, filters));
    const chartMonths = Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
      addMonthsToMonth(month, index + 1 - CHART_MONTH_COUNT),
    );

    const [paidPaise, paidOutPaise, owedPaise, heldPaise, ...earnedByMonth] = await Promise.all([
      sumOwnLines({ month, state: 'paid' }),
      sumField(filterOwn(db.collection('payouts'), { month }), 'amountPaise'),
      sumOwnLines({ state: 'pending' }),
      sumOwnLines({ isHeld: true }),
      ...chartMonths.map((chartMonth) => sumOwnLines({ month: chartMonth })),
    ]);
    const earnedPaise = earnedByMonth.at(-1);
    return {
      month,
      earnedPaise,
      pendingPaise: earnedPaise - paidPaise,
      paidPaise,
      paidOutPaise,
      owedPaise,
      heldPaise,
      months: chartMonths.map((chartMonth, index) => ({
        month: chartMonth,
        earnedPaise: earnedByMonth[index],
      })),
    };
  },
};
