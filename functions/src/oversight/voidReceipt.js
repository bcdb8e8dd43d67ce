import { reason as reasonField } from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { commitCommand } from '../core/unitOfWork.js';
import { changeTask } from '../tasks/changeTask.js';
import { taskVersionShape, toTaskResult } from '../tasks/taskCommand.js';
import { loadTask } from '../tasks/taskStore.js';

export const voidReceipt = {
  roles: ['operator'],
  input: z.object({ ...taskVersionShape, reason: reasonField }),
  run: (context, { taskId, version, reason }) =>
    commitCommand(context, async (unit) => {
      const task = await loadTask(unit, taskId);
      const { receiptId } = task;
      const changes = {
        receiptId: null,
        receiptVoidReason: reason,
        autoConfirmAt: null,
        confirmReminderDueAt: null,
      };
      const nextTask = await changeTask(unit, task, { action: 'voidReceipt', version, changes });
      unit.update(`tasks/${taskId}/receipts/${receiptId}`, { voidedAt: unit.now });
      recordAuditEntry(unit, { action: 'voidReceipt', taskId, reason, details: { receiptId } });
      return toTaskResult(nextTask);
    }),
};
