import { ACTIVE_STATUSES } from '@dasti/domain/taskStatuses';

import { NEWEST_FIRST } from './orderings';

const TASK_GROUPS = {
  active: { statuses: ACTIVE_STATUSES, order: ['filingDate', 'asc'] },
  completed: { statuses: ['done'], order: ['updatedAt', 'desc'] },
  cancelled: { statuses: ['cancelled'], order: ['updatedAt', 'desc'] },
  ended: { statuses: ['done', 'cancelled'], order: ['updatedAt', 'desc'] },
  drafts: { statuses: ['draft'], order: ['updatedAt', 'desc'] },
};

/** The field that holds the instant from which a record's `month` is derived. */
const BILLING_TIME_FIELDS = { payments: 'paidAt', refunds: 'createdAt', taxDocuments: 'issuedAt' };

function buildOwnRecordsQuery(path, advocateId, filter, orderBy = []) {
  return { path, where: [['advocateId', '==', advocateId], filter], orderBy };
}

export function buildTaskGroupQuery(advocateId, groupName) {
  const { statuses, order } = TASK_GROUPS[groupName];
  return buildOwnRecordsQuery('taskDetails', advocateId, ['status', 'in', statuses], [order]);
}

export function buildTasksBySearchTokenQuery(advocateId, token) {
  const filter = ['searchTokens', 'array-contains', token];
  return buildOwnRecordsQuery('taskDetails', advocateId, filter, NEWEST_FIRST);
}

export function buildTasksByReferenceQuery(advocateId, reference) {
  return buildOwnRecordsQuery('taskDetails', advocateId, ['reference', '==', reference]);
}

export function buildTaskRefundsQuery(advocateId, taskId) {
  return buildOwnRecordsQuery('refunds', advocateId, ['taskId', '==', taskId]);
}

export function buildTaskTaxDocumentsQuery(advocateId, taskId) {
  return buildOwnRecordsQuery('taxDocuments', advocateId, ['taskId', '==', taskId]);
}

export function buildBillingMonthQuery(advocateId, collectionName, month) {
  const order = [BILLING_TIME_FIELDS[collectionName], 'desc'];
  return buildOwnRecordsQuery(collectionName, advocateId, ['month', '==', month], [order]);
}

export function buildActiveServiceTypesQuery() {
  return { path: 'serviceTypes', where: [['active', '==', true]] };
}
