import { DomainError } from '@dasti/domain/errors';
import { checkRefundTakeover } from '@dasti/domain/refunds';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { loadRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';

/** Stops the retries of a refund that the gateway refuses, so that one operator can pay it. */
export const takeOverRefund = {
  roles: ['operator'],
  input: z.object({ refundId: idSchema }),
  run: (context, { refundId }) =>
    commitCommand(context, async (unit) => {
      const refund = await loadRecord(unit, `refunds/${refundId}`);
      const errorCode = checkRefundTakeover(refund);
      if (errorCode) throw new DomainError(errorCode);

      unit.update(`refunds/${refundId}`, { takenOverBy: unit.actor.id });
      const details = { refundId, amountPaise: refund.amountPaise };
      recordAuditEntry(unit, { action: 'takeOverRefund', taskId: refund.taskId, details });
    }),
};
