import { month as monthField } from '@dasti/domain/fields/month';
import { addDaysToDate } from '@dasti/domain/istDates';
import * as z from 'zod/mini';
import { sumFields } from '../core/sumFields.js';
import { LEDGER_FIGURES } from './ledger.js';

const DAY_FIGURES = ['takenPaise', 'refundedPaise', 'marginPaise'];

function listDates(month) {
  return Array.from({ length: 31 }, (_, index) => addDaysToDate(`${month}-01`, index)).filter(
    (date) => date.startsWith(month),
  );
}

async function readMonth(db, month, sumQuery) {
  const ledger = db.collection('ledgerEntries');
  const sumPending = (collectionName) =>
    sumQuery(db.collection(collectionName).where('state', '==', 'pending'), ['amountPaise']);

  const [totals, held, earnings, adjustments, refunds, ...days] = await Promise.all([
    sumQuery(ledger.where('month', '==', month), LEDGER_FIGURES),
    sumQuery(db.collection('payments').where('heldPaise', '>', 0), ['heldPaise']),
    sumPending('earnings'),
    sumPending('adjustments'),
    sumPending('refunds'),
    ...listDates(month).map(async (date) => ({
      date,
      ...(await sumQuery(ledger.where('date', '==', date), DAY_FIGURES)),
    })),
  ]);
  const balances = {
    heldPaise: held.heldPaise,
    owedPaise: earnings.amountPaise + adjustments.amountPaise,
    pendingRefundPaise: refunds.amountPaise,
  };
  return { month, totals, balances, days };
}

/** A read-only transaction takes no lock and gives every query one snapshot, so the sums agree. */
export const getMonth = {
  roles: ['operator'],
  input: z.object({ month: monthField }),
  run: ({ db }, { month }) =>
    db.runTransaction(
      (transaction) =>
        readMonth(db, month, (query, fieldNames) => sumFields(transaction, query, fieldNames)),
      { readOnly: true },
    ),
};
