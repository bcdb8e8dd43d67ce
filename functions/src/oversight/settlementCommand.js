import { reason as reasonField } from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { commitCommand } from '../core/unitOfWork.js';
import { taskVersionShape } from '../tasks/taskCommand.js';
import { loadTask } from '../tasks/taskStore.js';
import { applyOperatorAction, choicesShape } from './applyOperatorAction.js';

/** Builds the operator's command for the settlement action 'confirm', 'cancel' or 'refund'. */
function createSettlementCommand({ action, auditAction }) {
  return {
    roles: ['operator'],
    input: z.object({ ...taskVersionShape, reason: reasonField, ...choicesShape }),
    run: (context, { taskId, reason, ...settlement }) =>
      commitCommand(context, async (unit) => {
        const task = await loadTask(unit, taskId);
        const amounts = await applyOperatorAction(unit, task, { ...settlement, action });
        recordAuditEntry(unit, { action: auditAction, taskId, reason, details: amounts });
        return amounts;
      }),
  };
}

export const confirmTask = createSettlementCommand({
  action: 'confirm',
  auditAction: 'confirmTask',
});
export const cancelTask = createSettlementCommand({ action: 'cancel', auditAction: 'cancelTask' });
export const refundTask = createSettlementCommand({ action: 'refund', auditAction: 'refundTask' });
