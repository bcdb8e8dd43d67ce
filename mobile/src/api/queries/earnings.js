import { NEWEST_FIRST } from './orderings';

function buildRunnerRecordsQuery(path, runnerId, filters = []) {
  return { path, where: [['runnerId', '==', runnerId], ...filters] };
}

export function buildMonthEarningsQuery(runnerId, month) {
  return {
    ...buildRunnerRecordsQuery('earnings', runnerId, [['month', '==', month]]),
    orderBy: NEWEST_FIRST,
  };
}

export function buildMonthAdjustmentsQuery(runnerId, month) {
  return { ...buildMonthEarningsQuery(runnerId, month), path: 'adjustments' };
}

export function buildRunnerPayoutsQuery(runnerId) {
  return { ...buildRunnerRecordsQuery('payouts', runnerId), orderBy: NEWEST_FIRST };
}

export function buildTaskAdjustmentsQuery(runnerId, taskId) {
  return buildRunnerRecordsQuery('adjustments', runnerId, [['taskId', '==', taskId]]);
}

/** A query, because the rules deny a `get` of a claim that does not exist yet. */
export function buildCourtFeeClaimQuery(runnerId, taskId) {
  return buildRunnerRecordsQuery('courtFeeClaims', runnerId, [['taskId', '==', taskId]]);
}
