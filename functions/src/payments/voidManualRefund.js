import { DomainError } from '@dasti/domain/errors';
import {
  bankReference as bankReferenceField,
  reason as reasonField,
} from '@dasti/domain/fields/freeText';
import { isPaidManually } from '@dasti/domain/refunds';
import * as z from 'zod/mini';
import { loadRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';
import { fromTaskLink } from '../tasks/taskLink.js';
import { auditRefund, changeConfirmedRefundTotal } from './refundStore.js';

/**
 * Reverts `recordManualRefund`, so that the refund is owed and stuck again. It stays taken over,
 * because the transfer may be real and only its reference wrong.
 */
export const voidManualRefund = {
  roles: ['operator'],
  input: z.object({ refundId: idSchema, bankReference: bankReferenceField, reason: reasonField }),
  run: (context, { refundId, bankReference, reason }) =>
    commitCommand(context, async (unit) => {
      const path = `refunds/${refundId}`;
      const refund = await loadRecord(unit, path);
      // A request from a stale screen must not void the entry that corrected the one it saw.
      if (!isPaidManually(refund) || refund.refundRef !== bankReference) {
        throw new DomainError('refund_not_manual');
      }

      const { advocateId, paymentId, amountPaise } = refund;
      await changeConfirmedRefundTotal(unit, paymentId, -amountPaise);
      unit.update(path, {
        state: 'pending',
        refundRef: null,
        completedAt: null,
        stuckAt: unit.now,
        takenOverBy: unit.actor.id,
      });
      recordNotice(unit, {
        userId: advocateId,
        kind: 'refund_stuck',
        task: fromTaskLink(refund),
        params: { amountPaise },
      });
      auditRefund(unit, refund, { action: 'voidManualRefund', reason, details: { bankReference } });
    }),
};
