import { reason as reasonField } from '@dasti/domain/fields/freeText';
import { OPERATOR_TASK_ACTIONS } from '@dasti/domain/settlement';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { loadRecord } from '../core/records.js';
import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { applyOperatorAction, choicesShape } from '../oversight/applyOperatorAction.js';
import { loadTask } from '../tasks/taskStore.js';
import { closeDispute, notifyParties } from './disputeStore.js';

/** An `action` needs the `version` for which the operator was shown who gets what. */
const inputSchema = z
  .object({
    disputeId: idSchema,
    reason: reasonField,
    action: z.nullish(z.enum(Object.keys(OPERATOR_TASK_ACTIONS), 'choice_required')),
    version: z.nullish(nonNegativeIntSchema),
    ...choicesShape,
  })
  .check(
    z.refine(({ action, version }) => !action || Number.isInteger(version), {
      path: ['version'],
      error: 'required',
    }),
  );

/** With an `action`, the money moves in the same transaction that resolves the dispute. */
export const resolveDispute = {
  roles: ['operator'],
  input: inputSchema,
  run: (context, { disputeId, reason, ...settlement }) =>
    commitCommand(context, async (unit) => {
      const dispute = await loadRecord(unit, `disputes/${disputeId}`);
      const outcome = settlement.action ?? 'no_change';
      const task = await closeDispute(unit, {
        dispute,
        task: await loadTask(unit, dispute.taskId),
        outcome,
        resolution: reason,
      });
      const amounts = settlement.action ? await applyOperatorAction(unit, task, settlement) : {};
      notifyParties(unit, task, 'dispute_resolved');
      recordAuditEntry(unit, {
        action: 'resolveDispute',
        taskId: task.id,
        reason,
        details: { disputeId, outcome, ...amounts },
      });
    }),
};
