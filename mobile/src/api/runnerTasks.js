import { ASSIGNED_STATUSES } from '@dasti/domain/taskStatuses';

import { queryNotices } from './notices';

/** Open tasks from `fromDate` on (and until `toDate`, if given), the most urgent first. */
export function queryFeed({ courts, fromDate, toDate }) {
  return {
    path: 'tasks',
    where: [
      ['status', '==', 'posted'],
      ['court', 'in', courts],
      ['filingDate', '>=', fromDate],
      ...(toDate ? [['filingDate', '<=', toDate]] : []),
    ],
    orderBy: [
      ['filingDate', 'asc'],
      ['postedAt', 'asc'],
    ],
  };
}

function queryRunnerTasks(runnerId, statuses, ordering) {
  return {
    path: 'taskDetails',
    where: [
      ['runnerId', '==', runnerId],
      ['status', 'in', statuses],
    ],
    orderBy: [ordering],
  };
}

export function queryAssignedTasks(runnerId) {
  return queryRunnerTasks(runnerId, ASSIGNED_STATUSES, ['filingDate', 'asc']);
}

export function queryCompletedTasks(runnerId) {
  return queryRunnerTasks(runnerId, ['done'], ['endedAt', 'desc']);
}

/** The rules hide a cancelled task's details from its runner, so their notices index those tasks. */
export function queryCancellationNotices(runnerId) {
  return queryNotices(runnerId, [['kind', '==', 'task_cancelled']]);
}
