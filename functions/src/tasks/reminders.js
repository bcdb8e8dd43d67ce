import { getWarningKind } from '@dasti/domain/deadlineWarnings';
import { toIstDate } from '@dasti/domain/istDates';
import { whereEqual } from '../core/records.js';
import { runTransaction } from '../core/unitOfWork.js';
import { notifyOperators, recordNotice } from '../notices/recordNotice.js';
import { loadTask, updateTaskDetails } from './taskStore.js';

/**
 * A sweep step that calls `recordReminder(unit, task)` once, when the instant in `dueField` has
 * passed. The reminder is deferred until the task's fields equal `requiredFields`.
 */
function createReminderStep({ dueField, requiredFields = {}, recordReminder }) {
  const isDue = (task, now) =>
    task[dueField] !== null &&
    task[dueField] <= now &&
    Object.entries(requiredFields).every(([name, value]) => task[name] === value);
  return {
    buildQuery: ({ db, clock }) =>
      whereEqual(db.collection('taskDetails'), requiredFields).where(dueField, '<=', clock.now()),
    processRecord: (context, { id }) =>
      runTransaction(context, async (unit) => {
        const task = await loadTask(unit, id);
        if (!isDue(task, unit.now)) return;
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
  requiredFields: { openDisputeCount: 0 },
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
