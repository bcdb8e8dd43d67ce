import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { readRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { reconcileRefund } from './settleRefund.js';

export const retryRefund = {
  roles: ['operator'],
  input: z.object({ refundId: idSchema }),
  async run(context, { refundId }) {
    const refund = await readRecord(context.db.doc(`refunds/${refundId}`));
    if (!refund) throw new DomainError('not_found');
    const { state } = await reconcileRefund(context, refund);
    return commitCommand(context, async (unit) => {
      recordAuditEntry(unit, {
        action: 'retryRefund',
        taskId: refund.taskId,
        details: { refundId, amountPaise: refund.amountPaise, state },
      });
      return { state };
    });
  },
};
