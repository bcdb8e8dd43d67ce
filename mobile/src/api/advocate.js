import { ACTIVE_STATUSES } from '@dasti/domain/taskStatuses';

const TASK_GROUPS = {
  active: { statuses: ACTIVE_STATUSES, order: ['filingDate', 'asc'] },
  completed: { statuses: ['done'], order: ['updatedAt', 'desc'] },
  cancelled: { statuses: ['cancelled'], order: ['updatedAt', 'desc'] },
  ended: { statuses: ['done', 'cancelled'], order: ['updatedAt', 'desc'] },
  drafts: { statuses: ['draft'], order: ['updatedAt', 'desc'] },
};

/** The field that holds the instant from which a record's `month` is derived. */
const BILLING_TIME_FIELDS = { payments: 'paidAt', refunds: 'createdAt', taxDocuments: 'issuedAt' };

function queryOwnRecords(path, advocateId, filter, orderBy = []) {
  return { path, where: [['advocateId', '==', advocateId], filter], orderBy };
}

export function queryTaskGroup(advocateId, groupName) {
  const { statuses, order } = TASK_GROUPS[groupName];
  return queryOwnRecords('taskDetails', advocateId, ['status', 'in', statuses], [order]);
}

export function queryTasksBySearchToken(advocateId, token) {
  const filter = ['searchTokens', 'array-contains', token];
  return queryOwnRecords('taskDetails', advocateId, filter, [['createdAt', 'desc']]);
}

export function queryTasksByReference(advocateId, reference) {
  return queryOwnRecords('taskDetails', advocateId, ['reference', '==', reference]);
}

export function queryTaskRefunds(advocateId, taskId) {
  return queryOwnRecords('refunds', advocateId, ['taskId', '==', taskId]);
}

export function queryTaskTaxDocuments(advocateId, taskId) {
  return queryOwnRecords('taxDocuments', advocateId, ['taskId', '==', taskId]);
}

export function queryBillingMonth(advocateId, collectionName, month) {
  const order = [BILLING_TIME_FIELDS[collectionName], 'desc'];
  return queryOwnRecords(collectionName, advocateId, ['month', '==', month], [order]);
}

export function queryActiveServiceTypes() {
  return { path: 'serviceTypes', where: [['active', '==', true]] };
}

export function getFeeQuotePath(taskId) {
  return `feeQuotes/${taskId}`;
}

export function getPaymentPath(paymentId) {
  return `payments/${paymentId}`;
}

export function getCourtCalendarPath(court) {
  return `courtCalendars/${court}`;
}
