import { IN_PROGRESS_STATUSES, STATUS_SEQUENCE } from '@dasti/domain/taskStatuses';

import { NEWEST_FIRST, OLDEST_FIRST } from './orderings';

export const PAID_TASK_STATUSES = [...STATUS_SEQUENCE, 'cancelled'];

/** Lists the records whose `instantField` is set, oldest first. */
function buildFlaggedQuery(path, instantField) {
  return { path, where: [[instantField, '>', 0]], orderBy: [[instantField, 'asc']] };
}

function buildOpenQuery(path) {
  return { path, where: [['state', '==', 'open']], orderBy: OLDEST_FIRST };
}

export const PENDING_VERIFICATIONS_QUERY = {
  path: 'verifications',
  where: [['state', '==', 'pending']],
  orderBy: [['submittedAt', 'asc']],
};
export const OPEN_DISPUTES_QUERY = buildOpenQuery('disputes');
export const RESOLVED_DISPUTES_QUERY = {
  path: 'disputes',
  where: [['resolvedAt', '>', 0]],
  orderBy: [['resolvedAt', 'desc']],
};

export const COURT_CALENDARS_QUERY = { path: 'courtCalendars' };

export const PEOPLE_QUERIES = {
  newest: { path: 'users', orderBy: NEWEST_FIRST },
  suspended: buildFlaggedQuery('users', 'suspendedAt'),
  deletion: buildFlaggedQuery('users', 'deletionRequestedAt'),
};

export function buildAttentionQueries(today) {
  const isDueToday = ['filingDate', '==', today];
  return {
    unaccepted: {
      path: 'taskDetails',
      where: [['status', '==', 'posted'], isDueToday],
      orderBy: [['postedAt', 'asc']],
    },
    notAtCourt: {
      path: 'taskDetails',
      where: [['status', 'in', ['accepted', 'on_the_way']], isDueToday],
      orderBy: [['postedAt', 'asc']],
    },
    overdue: {
      path: 'taskDetails',
      where: [
        ['status', 'in', IN_PROGRESS_STATUSES],
        ['filingDate', '<', today],
      ],
      orderBy: [['filingDate', 'asc']],
    },
    voidedReceipts: {
      path: 'taskDetails',
      where: [
        ['status', '==', 'submitted'],
        ['receiptId', '==', null],
      ],
    },
    blocked: buildFlaggedQuery('taskDetails', 'blockedAt'),
    suspended: buildFlaggedQuery('taskDetails', 'partySuspendedAt'),
    disputes: OPEN_DISPUTES_QUERY,
    payments: buildFlaggedQuery('payments', 'unansweredAt'),
    refunds: buildFlaggedQuery('refunds', 'stuckAt'),
    claims: buildOpenQuery('courtFeeClaims'),
    verifications: PENDING_VERIFICATIONS_QUERY,
    deletions: PEOPLE_QUERIES.deletion,
  };
}

/** A filter that is null matches every paid task. */
export function buildFilteredTasksQuery({ status, court, filingDate }) {
  const where = [['status', 'in', status ? [status] : PAID_TASK_STATUSES]];
  if (court) where.push(['court', '==', court]);
  if (filingDate) where.push(['filingDate', '==', filingDate]);
  return { path: 'taskDetails', where, orderBy: NEWEST_FIRST };
}

export function buildTaskByIdQuery(taskId) {
  return { path: 'taskDetails', where: [['__name__', '==', taskId]] };
}

export function buildTasksByTokensQuery(tokens) {
  return {
    path: 'taskDetails',
    where: [['searchTokens', 'array-contains-any', tokens]],
    orderBy: NEWEST_FIRST,
  };
}

export function buildPersonTasksQuery({ id, role }) {
  return {
    path: 'taskDetails',
    where: [
      [role === 'runner' ? 'runnerId' : 'advocateId', '==', id],
      ['postedAt', '>', 0],
    ],
    orderBy: [['postedAt', 'desc']],
  };
}

/** `path` is 'payments', 'refunds', 'earnings', 'adjustments' or 'courtFeeClaims'. */
export function buildTaskRecordsQuery(path, taskId) {
  return { path, where: [['taskId', '==', taskId]] };
}

export function buildPayoutsQuery(state) {
  return { path: 'payouts', where: [['state', '==', state]], orderBy: NEWEST_FIRST };
}

export function buildTaxDocumentsQuery(month) {
  return { path: 'taxDocuments', where: [['month', '==', month]], orderBy: [['issuedAt', 'desc']] };
}

/** `subject` is `{ taskId }` or `{ userId }`, or empty for the whole log. */
export function buildAuditLogQuery(subject = {}) {
  const where = Object.entries(subject).map(([field, id]) => [field, '==', id]);
  return { path: 'auditLog', where, orderBy: [['at', 'desc']] };
}
