import { DomainError } from '@dasti/domain/errors';
import { checkRefundTakeover } from '@dasti/domain/refunds';
import * as z from 'zod/mini';
import { loadRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { auditRefund } from './refundStore.js';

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
      auditRefund(unit, refund, { action: 'takeOverRefund' });
    }),
};
