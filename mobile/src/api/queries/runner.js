import { ASSIGNED_STATUSES } from '@dasti/domain/taskStatuses';

import { buildNoticesQuery } from './notices';

/** Open tasks from `fromDate` on (and until `toDate`, if given), the most urgent first. */
export function buildFeedQuery({ courts, fromDate, toDate }) {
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

function buildRunnerTasksQuery(runnerId, statuses, ordering) {
  return {
    path: 'taskDetails',
    where: [
      ['runnerId', '==', runnerId],
      ['status', 'in', statuses],
    ],
    orderBy: [ordering],
  };
}

export function buildAssignedTasksQuery(runnerId) {
  return buildRunnerTasksQuery(runnerId, ASSIGNED_STATUSES, ['filingDate', 'asc']);
}

export function buildCompletedTasksQuery(runnerId) {
  return buildRunnerTasksQuery(runnerId, ['done'], ['endedAt', 'desc']);
}

/** The rules hide a cancelled task's details from its runner, so their notices index those tasks. */
export function buildCancellationNoticesQuery(runnerId) {
  return buildNoticesQuery(runnerId, [['kind', '==', 'task_cancelled']]);
}
