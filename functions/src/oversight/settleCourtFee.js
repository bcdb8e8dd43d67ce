import { DomainError } from '@dasti/domain/errors';
import { reason as reasonField } from '@dasti/domain/fields/freeText';
import { ACTIVE_STATUSES } from '@dasti/domain/taskStatuses';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { loadRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { feeAmountSchema } from '../fees/amountSchemas.js';
import { recordNotice } from '../notices/recordNotice.js';
import { applySettlement } from '../payments/settleEndedTask.js';
import { loadTask } from '../tasks/taskStore.js';

/** `approvedPaise` is all that the counter charged, by the proof. Null rejects the claim. */
export const settleCourtFee = {
  roles: ['operator'],
  input: z.object({
    taskId: idSchema,
    approvedPaise: z.nullable(feeAmountSchema),
    reason: reasonField,
  }),
  run: (context, { taskId, approvedPaise, reason }) =>
    commitCommand(context, async (unit) => {
      const claimPath = `courtFeeClaims/${taskId}`;
      const task = await loadTask(unit, taskId);
      const claim = await loadRecord(unit, claimPath);
      if (claim.state !== 'open') throw new DomainError('claim_closed');

      const state = approvedPaise === null ? 'rejected' : 'settled';
      if (state === 'settled') {
        if (ACTIVE_STATUSES.includes(task.status)) throw new DomainError('claim_task_active');
        await applySettlement(unit, task, { action: 'settleCourtFee', approvedPaise });
      }
      unit.update(claimPath, { state, approvedPaise, reason, closedAt: unit.now });
      recordNotice(unit, { userId: claim.runnerId, kind: `court_fee_${state}`, task });
      recordAuditEntry(unit, {
        action: 'settleCourtFee',
        taskId,
        userId: claim.runnerId,
        reason,
        details: { claimedPaise: claim.amountPaise, approvedPaise },
      });
    }),
};
