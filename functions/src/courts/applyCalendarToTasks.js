import { getWarningDueAt } from '@dasti/domain/deadlineWarnings';
import { toIstDate } from '@dasti/domain/istDates';
import { UNSUBMITTED_STATUSES } from '@dasti/domain/taskStatuses';
import pLimit from 'p-limit';
import { readPages } from '../core/records.js';
import { runTransaction } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';
import { getPartyIds, loadTask, updateTaskDetails } from '../tasks/taskStore.js';
import { readCalendarFields } from './calendarFields.js';

const TASK_CONCURRENCY = 10;

async function applyCalendarToTask(unit, taskId) {
  const task = await loadTask(unit, taskId);
  if (!UNSUBMITTED_STATUSES.includes(task.status)) return;
  const { cutoffAt, isCourtClosed } = await readCalendarFields(unit, task);
  if (cutoffAt === task.cutoffAt && isCourtClosed === task.isCourtClosed) return;

  // A null warningDueAt means that the warning was sent, and it is not sent twice.
  const warningDueAt = task.warningDueAt && getWarningDueAt({ ...task, cutoffAt });
  updateTaskDetails(unit, task, { cutoffAt, isCourtClosed, warningDueAt });
  if (!isCourtClosed || task.isCourtClosed) return;
  for (const userId of getPartyIds(task)) {
    recordNotice(unit, { userId, kind: 'court_closed', task, params: { date: task.filingDate } });
  }
}

/** Moves the warnings of the court's open tasks, and notifies those whose date is newly closed. */
export async function applyCalendarToTasks(context, { court }) {
  const openTasksQuery = context.db
    .collection('taskDetails')
    .where('court', '==', court)
    .where('status', 'in', UNSUBMITTED_STATUSES)
    .where('filingDate', '>=', toIstDate(context.clock.now()));
  const limit = pLimit(TASK_CONCURRENCY);
  for await (const tasks of readPages(openTasksQuery)) {
    await limit.map(tasks, ({ id }) =>
      runTransaction(context, (unit) => applyCalendarToTask(unit, id)),
    );
  }
}
