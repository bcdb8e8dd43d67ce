import { getWarningKind } from '@dasti/domain/deadlineWarnings';
import { toIstDate } from '@dasti/domain/istDates';
import { runTransaction } from '../core/unitOfWork.js';
import { notifyOperators, recordNotice } from '../notices/recordNotice.js';
import { loadTask, updateTaskDetails } from './taskStore.js';

/**
 * A sweep step that calls `recordReminder(unit, task)` once, when the instant in `dueField` has
 * passed. The reminder stays due while `isDeferred(task)`.
 */
function createReminderStep({ dueField, isDeferred = () => false, recordReminder }) {
  return {
    buildQuery: ({ db, clock }) => db.collection('taskDetails').where(dueField, '<=', clock.now()),
    processRecord: (context, { id }) =>
      runTransaction(context, async (unit) => {
        const task = await loadTask(unit, id);
        if (task[dueField] === null || task[dueField] > unit.now || isDeferred(task)) return;
        updateTaskDetails(unit, task, { [dueField]: null });
        recordReminder(unit, task);
      }),
  };
}

export const warnOfDeadlines = createReminderStep({
  dueField: 'warningDueAt',
  recordReminder(unit, task) {
    // The warning says "due today". An overdue task is in Needs Attention instead.
    if (task.filingDate !== toIstDate(unit.now)) return;
    const kind = getWarningKind(task);
    recordNotice(unit, { userId: task.advocateId, kind, task });
    notifyOperators(unit, { kind, task });
  },
});

export const remindOfAutoConfirmation = createReminderStep({
  dueField: 'confirmReminderDueAt',
  isDeferred: (task) => task.openDisputeCount > 0,
  recordReminder(unit, task) {
    const params = { at: task.autoConfirmAt };
    recordNotice(unit, { userId: task.advocateId, kind: 'auto_confirm_reminder', task, params });
  },
});

export const remindOfReadyCopies = createReminderStep({
  dueField: 'copyReminderDueAt',
  recordReminder(unit, task) {
    if (task.receiptId === null) return;
    const params = { date: task.copyReadyDate };
    recordNotice(unit, { userId: task.advocateId, kind: 'copy_ready', task, params });
  },
});
