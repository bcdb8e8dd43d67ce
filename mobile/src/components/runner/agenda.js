import { COURT_CODES } from '@dasti/domain/courts';

const sumField = (tasks, fieldName) => tasks.reduce((sum, task) => sum + task[fieldName], 0);

/** A submitted task whose receipt was voided is work to do again. */
export function isAwaitingConfirmation(task) {
  return task.status === 'submitted' && Boolean(task.receiptId);
}

/** Totals of the work that is due on `today` or overdue. */
export function summarizeDay(tasks, today) {
  const dueTasks = tasks.filter(
    (task) => task.filingDate <= today && !isAwaitingConfirmation(task),
  );
  const unfiledTasks = dueTasks.filter(({ status }) => status !== 'submitted');
  return {
    taskCount: dueTasks.length,
    payoutPaise: sumField(dueTasks, 'payoutPaise'),
    courtFeePaise: sumField(unfiledTasks, 'courtFeePaise'),
  };
}

function buildSection(heading, tasks) {
  if (tasks.length === 0) return [];
  return [heading, ...tasks.map((task) => ({ id: task.id, type: 'task', task }))];
}

/** Returns list rows: the work to do by date and court, and then what awaits confirmation. */
export function buildAgendaRows(tasks) {
  const openTasks = tasks.filter((task) => !isAwaitingConfirmation(task));
  const dates = [...new Set(openTasks.map(({ filingDate }) => filingDate))].sort();
  const visitRows = dates.flatMap((date) =>
    COURT_CODES.flatMap((court) =>
      buildSection(
        { id: `${date}/${court}`, type: 'visitHeading', date, court },
        openTasks.filter((task) => task.filingDate === date && task.court === court),
      ),
    ),
  );
  const awaitingHeading = { id: 'awaiting', type: 'awaitingHeading' };
  return [...visitRows, ...buildSection(awaitingHeading, tasks.filter(isAwaitingConfirmation))];
}
