import { month as monthField } from '@dasti/domain/fields/month';
import { addDaysToDate } from '@dasti/domain/istDates';
import * as z from 'zod/mini';
import { LEDGER_FIGURES } from './ledger.js';
import { sumFields } from './sumFields.js';

const DAY_FIGURES = ['takenPaise', 'refundedPaise', 'marginPaise'];

function listDates(month) {
  return Array.from({ length: 31 }, (_, index) => addDaysToDate(`${month}-01`, index)).filter(
    (date) => date.startsWith(month),
  );
}

async function readMonth(db, month, sum) {
  const ledger = db.collection('ledgerEntries');
  const sumPending = (collectionName) =>
    sum(db.collection(collectionName).where('state', '==', 'pending'), ['amountPaise']);

  const [totals, held, earnings, adjustments, refunds, ...days] = await Promise.all([
    sum(ledger.where('month', '==', month), LEDGER_FIGURES),
    sum(db.collection('payments').where('heldPaise', '>', 0), ['heldPaise']),
    sumPending('earnings'),
    sumPending('adjustments'),
    sumPending('refunds'),
    ...listDates(month).map(async (date) => ({
      date,
      ...(await sum(ledger.where('date', '==', date), DAY_FIGURES)),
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
