import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { readRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { reconcilePayment } from './settlePayment.js';

/** `sheetOutcome` never marks a payment paid. It only releases an order that nobody attempted. */
export const checkPayment = {
  roles: ['advocate', 'operator'],
  input: z.object({
    paymentId: idSchema,
    sheetOutcome: z.nullish(z.enum(['paid', 'failed', 'unknown'], 'invalid')),
  }),
  async run(context, { paymentId, sheetOutcome }) {
    const { db, actor } = context;
    const payment = await readRecord(db.doc(`payments/${paymentId}`));
    if (payment?.advocateId === actor.id) {
      return reconcilePayment(context, payment, { isSheetClosed: sheetOutcome === 'failed' });
    }
    if (!payment || actor.role !== 'operator') throw new DomainError('not_found');

    const result = await reconcilePayment(context, payment);
    return commitCommand(context, async (unit) => {
      recordAuditEntry(unit, {
        action: 'checkPayment',
        taskId: payment.taskId,
        details: { paymentId, outcome: result.outcome },
      });
      return result;
    });
  },
};
