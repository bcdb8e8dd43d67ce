import { DomainError } from '@dasti/domain/errors';
import { bankReference as bankReferenceField } from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { auditRefund, loadTakenOverRefund } from './refundStore.js';
import { recordRefundSuccess } from './settleRefund.js';

/** One transfer can pay several refunds, but only of one advocate. */
async function assertReferenceAvailable(unit, { advocateId }, bankReference) {
  const refunds = await unit.query(
    unit.db.collection('refunds').where('refundRef', '==', bankReference),
  );
  if (refunds.some((refund) => refund.advocateId !== advocateId)) {
    throw new DomainError('bank_reference_used', { field: 'bankReference' });
  }
}

/** Records the bank transfer that paid a refund after its takeover. */
export const recordManualRefund = {
  roles: ['operator'],
  input: z.object({ refundId: idSchema, bankReference: bankReferenceField }),
  run: (context, { refundId, bankReference }) =>
    commitCommand(context, async (unit) => {
      const refund = await loadTakenOverRefund(unit, refundId);
      await assertReferenceAvailable(unit, refund, bankReference);
      await recordRefundSuccess(unit, refund, bankReference);
      auditRefund(unit, refund, { action: 'recordManualRefund', details: { bankReference } });
    }),
};
