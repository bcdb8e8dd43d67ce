import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { auditRefund } from './refundStore.js';
import { reconcileRefund } from './sendRefund.js';

export const retryRefund = {
  roles: ['operator'],
  input: z.object({ refundId: idSchema }),
  async run(context, { refundId }) {
    const refund = await reconcileRefund(context, refundId);
    const { state, takenOverBy } = refund;
    if (takenOverBy) throw new DomainError('refund_taken_over');
    return commitCommand(context, async (unit) => {
      auditRefund(unit, refund, { action: 'retryRefund', details: { state } });
      return { state };
    });
  },
};
