import { reason as reasonField } from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { auditPayout, loadStartedPayout, updatePayoutLines } from './payoutStore.js';

/** Ends a payout that was not paid at the bank. Its lines are owed again. */
export const releasePayout = {
  roles: ['operator'],
  input: z.object({ payoutId: idSchema, reason: makeOptional(reasonField) }),
  run: (context, { payoutId, reason }) =>
    commitCommand(context, async (unit) => {
      const payout = await loadStartedPayout(unit, payoutId);
      unit.update(`payouts/${payoutId}`, {
        state: 'released',
        releasedAt: unit.now,
        disputedTaskIds: [],
      });
      await updatePayoutLines(unit, payoutId, { payoutId: null });
      auditPayout(unit, payout, { action: 'releasePayout', reason });
    }),
};
