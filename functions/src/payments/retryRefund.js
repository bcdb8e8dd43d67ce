import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { reconcileRefund } from './sendRefund.js';

export const retryRefund = {
  roles: ['operator'],
  input: z.object({ refundId: idSchema }),
  async run(context, { refundId }) {
    const { taskId, amountPaise, state, takenOverBy } = await reconcileRefund(context, refundId);
    if (takenOverBy) throw new DomainError('refund_taken_over');
    return commitCommand(context, async (unit) => {
      recordAuditEntry(unit, {
        action: 'retryRefund',
        taskId,
        details: { refundId, amountPaise, state },
      });
      return { state };
    });
  },
};
