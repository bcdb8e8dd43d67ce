import { DomainError } from '@dasti/domain/errors';
import { bankReference as bankReferenceField } from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { loadRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { recordRefundSuccess } from './settleRefund.js';

/** Records the bank transfer that paid a refund after its takeover. */
export const recordManualRefund = {
  roles: ['operator'],
  input: z.object({ refundId: idSchema, bankReference: bankReferenceField }),
  run: (context, { refundId, bankReference }) =>
    commitCommand(context, async (unit) => {
      const refund = await loadRecord(unit, `refunds/${refundId}`);
      if (refund.state !== 'pending') throw new DomainError('refund_closed');
      if (refund.takenOverBy === null) throw new DomainError('refund_not_taken_over');

      await recordRefundSuccess(unit, refund, bankReference);
      const details = { refundId, amountPaise: refund.amountPaise };
      recordAuditEntry(unit, { action: 'recordManualRefund', taskId: refund.taskId, details });
    }),
};
