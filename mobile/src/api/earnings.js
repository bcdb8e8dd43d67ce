const NEWEST_FIRST = [['createdAt', 'desc']];

function queryRunnerRecords(path, runnerId, filters = []) {
  return { path, where: [['runnerId', '==', runnerId], ...filters] };
}

export function queryMonthEarnings(runnerId, month) {
  return {
    ...queryRunnerRecords('earnings', runnerId, [['month', '==', month]]),
    orderBy: NEWEST_FIRST,
  };
}

export function queryMonthAdjustments(runnerId, month) {
  return { ...queryMonthEarnings(runnerId, month), path: 'adjustments' };
}

export function queryRunnerPayouts(runnerId) {
  return { ...queryRunnerRecords('payouts', runnerId), orderBy: NEWEST_FIRST };
}

export function getEarningPath(taskId) {
  return `earnings/${taskId}`;
}

export function queryTaskAdjustments(runnerId, taskId) {
  return queryRunnerRecords('adjustments', runnerId, [['taskId', '==', taskId]]);
}

/** A query, because the rules deny a `get` of a claim that does not exist yet. */
export function queryCourtFeeClaim(runnerId, taskId) {
  return queryRunnerRecords('courtFeeClaims', runnerId, [['taskId', '==', taskId]]);
}
