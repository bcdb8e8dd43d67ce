import { DomainError } from '@dasti/domain/errors';
import { toIstDate } from '@dasti/domain/istDates';
import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { auditPayout, loadStartedPayout } from './payoutStore.js';

const COLUMNS = [
  { key: 'id', header: 'Payout ID' },
  { key: 'runnerName', header: 'Name' },
  { key: 'upiId', header: 'UPI ID' },
  { key: 'amountPaise', header: 'Amount (INR)' },
];

/** The file is an instruction to the bank, so it never lists a payout that must not be paid. */
async function loadExportablePayout(unit, payoutId) {
  const payout = await loadStartedPayout(unit, payoutId);
  if (payout.disputedTaskIds.length > 0) throw new DomainError('payout_disputed');
  auditPayout(unit, payout, { action: 'exportPayout' });
  return payout;
}

export const getPayoutCsvLink = {
  roles: ['operator'],
  input: z.object({
    payoutIds: z
      .array(idSchema, 'invalid')
      .check(z.minLength(1, 'required'), z.maxLength(MAX_PAGE_SIZE, 'invalid')),
  }),
  async run(context, { payoutIds }) {
    const rows = await runTransaction(context, (unit) =>
      Promise.all([...new Set(payoutIds)].map((id) => loadExportablePayout(unit, id))),
    );
    const { publishCsv } = await import('../paperwork/exportFile.js');
    const name = `Dasti payouts ${toIstDate(context.clock.now())}.csv`;
    return publishCsv(context, { name, columns: COLUMNS, rows });
  },
};
