import { bankReference as bankReferenceField } from '@dasti/domain/fields/freeText';
import { toIstMonth } from '@dasti/domain/istDates';
import * as z from 'zod/mini';
import { recordLedgerEntry } from '../books/ledger.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';
import { auditPayout, loadStartedPayout, updatePayoutLines } from './payoutStore.js';

/** Records a transfer that the bank has made, so a dispute opened since then does not refuse it. */
export const markPayoutPaid = {
  roles: ['operator'],
  input: z.object({ payoutId: idSchema, bankReference: bankReferenceField }),
  run: (context, { payoutId, bankReference }) =>
    commitCommand(context, async (unit) => {
      const payout = await loadStartedPayout(unit, payoutId);
      const { runnerId, amountPaise } = payout;
      const paidFields = { state: 'paid', paidAt: unit.now, bankReference };
      unit.update(`payouts/${payoutId}`, {
        ...paidFields,
        month: toIstMonth(unit.now),
        disputedTaskIds: [],
      });
      await updatePayoutLines(unit, payoutId, { ...paidFields, isHeld: false });
      recordLedgerEntry(unit, { kind: 'payout', owedPaise: -amountPaise, paidPaise: amountPaise });
      recordNotice(unit, { userId: runnerId, kind: 'payout_paid', params: { amountPaise } });
      auditPayout(unit, payout, { action: 'markPayoutPaid' });
    }),
};
