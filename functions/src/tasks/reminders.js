import { getWarningKind } from '@dasti/domain/deadlineWarnings';
import { toIstDate } from '@dasti/domain/istDates';
import { runTransaction } from '../core/unitOfWork.js';
import { notifyOperators, recordNotice } from '../notices/recordNotice.js';
import { loadTask, updateTaskDetails } from './taskStore.js';

/** A sweep step that calls `remind(unit, task)` once, when the instant in `dueField` has passed. */
function createReminderStep(dueField, remind) {
  return {
    buildQuery: ({ db, clock }) => db.collection('taskDetails').where(dueField, '<=', clock.now()),
    processRecord: (context, { id }) =>
      runTransaction(context, async (unit) => {
        const task = await loadTask(unit, id);
        if (task[dueField] === null || task[dueField] > unit.now) return;
        updateTaskDetails(unit, task, { [dueField]: null });
        remind(unit, task);
      }),
  };
}

export const warnOfDeadlines = createReminderStep('warningDueAt', (unit, task) => {
  // The warning says "due today". An overdue task is in Needs Attention instead.
  if (task.filingDate !== toIstDate(unit.now)) return;
  const kind = getWarningKind(task);
  recordNotice(unit, { userId: task.advocateId, kind, task });
  notifyOperators(unit, { kind, task });
});

export const remindOfAutoConfirmation = createReminderStep('confirmReminderDueAt', (unit, task) => {
  if (task.autoConfirmAt === null || task.openDisputeCount > 0) return;
  const params = { at: task.autoConfirmAt };
  recordNotice(unit, { userId: task.advocateId, kind: 'auto_confirm_reminder', task, params });
});

export const remindOfReadyCopies = createReminderStep('copyReminderDueAt', (unit, task) => {
  if (task.receiptId === null) return;
  const params = { date: task.copyReadyDate };
  recordNotice(unit, { userId: task.advocateId, kind: 'copy_ready', task, params });
});
