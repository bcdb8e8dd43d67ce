import { reason as reasonField } from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { auditRefund, loadTakenOverRefund } from './refundStore.js';

/** Reverts the takeover of a refund that was not paid at the bank, so that the retries resume. */
export const releaseRefund = {
  roles: ['operator'],
  input: z.object({ refundId: idSchema, reason: reasonField }),
  run: (context, { refundId, reason }) =>
    commitCommand(context, async (unit) => {
      const refund = await loadTakenOverRefund(unit, refundId);
      unit.update(`refunds/${refundId}`, { takenOverBy: null });
      // The earlier job may not have ended yet. Both then send the same idempotency key.
      unit.enqueueJob('payments.sendRefund', { taskId: refund.taskId, refundId });
      auditRefund(unit, refund, { action: 'releaseRefund', reason });
    }),
};
