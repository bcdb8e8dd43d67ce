import {
  requireApproval,
  requireAutoConfirmDue,
  requireBlocker,
  requireCancellable,
  requireCurrentFilingDate,
  requireNoBlocker,
  requireNoConfirmingPayment,
  requireNoOpenDispute,
  requireNoReceipt,
  requirePastFilingDate,
  requireReceipt,
} from './taskGuards.js';
import {
  ACTIVE_STATUSES,
  ASSIGNED_STATUSES,
  IN_PROGRESS_STATUSES,
  UNSUBMITTED_STATUSES,
} from './taskStatuses.js';

/**
 * Every action on a task: which parties may take it (`by`), in which statuses (`from`), the status
 * that it leads to (`to`, absent when the status stays) and its further conditions (`guards`).
 */
export const TASK_ACTIONS = {
  editDraft: {
    by: ['advocate'],
    from: ['draft'],
    guards: [requireApproval, requireNoConfirmingPayment],
  },
  discardDraft: {
    by: ['advocate', 'system'],
    from: ['draft'],
    guards: [requireNoConfirmingPayment],
  },
  pay: {
    by: ['advocate'],
    from: ['draft'],
    guards: [requireApproval, requireNoConfirmingPayment, requireCurrentFilingDate],
  },
  post: { by: ['system'], from: ['draft'], to: 'posted', guards: [requireCurrentFilingDate] },
  accept: {
    by: ['courtRunner'],
    from: ['posted'],
    to: 'accepted',
    guards: [requireApproval, requireCurrentFilingDate],
    statusError: 'already_taken',
  },
  markOnTheWay: { by: ['assignedRunner'], from: ['accepted'], to: 'on_the_way' },
  markAtCourt: { by: ['assignedRunner'], from: ['on_the_way'], to: 'at_court' },
  submitReceipt: { by: ['assignedRunner'], from: ['at_court'], to: 'submitted' },
  voidReceipt: { by: ['operator'], from: ['submitted'], guards: [requireReceipt] },
  replaceReceipt: { by: ['assignedRunner'], from: ['submitted'], guards: [requireNoReceipt] },
  confirm: {
    by: ['advocate'],
    from: ['submitted'],
    to: 'done',
    guards: [requireReceipt, requireNoOpenDispute],
  },
  autoConfirm: {
    by: ['system'],
    from: ['submitted'],
    to: 'done',
    guards: [requireReceipt, requireNoOpenDispute, requireAutoConfirmDue],
  },
  operatorConfirm: { by: ['operator'], from: ['submitted'], to: 'done', guards: [requireReceipt] },
  cancel: {
    by: ['advocate'],
    from: ACTIVE_STATUSES,
    to: 'cancelled',
    guards: [requireCancellable],
  },
  expire: { by: ['system'], from: ['posted'], to: 'cancelled', guards: [requirePastFilingDate] },
  operatorCancel: { by: ['operator'], from: ACTIVE_STATUSES, to: 'cancelled' },
  operatorRefund: { by: ['operator'], from: ['done'] },
  reportBlocker: { by: ['assignedRunner'], from: IN_PROGRESS_STATUSES, guards: [requireNoBlocker] },
  clearBlocker: {
    by: ['advocate', 'assignedRunner'],
    from: IN_PROGRESS_STATUSES,
    guards: [requireBlocker],
  },
  abandon: {
    by: ['assignedRunner'],
    from: IN_PROGRESS_STATUSES,
    to: 'cancelled',
    guards: [requireBlocker],
  },
  addCorrectedDocument: { by: ['advocate'], from: UNSUBMITTED_STATUSES },
  sendMessage: { by: ['advocate', 'assignedRunner'], from: ASSIGNED_STATUSES },
  openDispute: {
    by: ['advocate', 'assignedRunner'],
    from: [...ACTIVE_STATUSES, 'done', 'cancelled'],
  },
  claimCourtFee: { by: ['assignedRunner'], from: ['submitted', 'done', 'cancelled'] },
  exportFilingRecord: {
    by: ['advocate', 'operator'],
    from: ['submitted', 'done', 'cancelled'],
    guards: [requireReceipt],
  },
  copyToDraft: {
    by: ['advocate'],
    from: [...ACTIVE_STATUSES, 'done', 'cancelled'],
    guards: [requireApproval],
  },
};

/** Returns the relation of `actor` to `task`, or null when there is none. */
export function getTaskParty(task, actor) {
  if (actor.role === 'operator' || actor.role === 'system') return actor.role;
  if (actor.role === 'advocate') return task.advocateId === actor.id ? 'advocate' : null;
  if (task.runnerId === actor.id) return 'assignedRunner';
  return task.status !== 'draft' && actor.courts.includes(task.court) ? 'courtRunner' : null;
}

/** Returns the error code that refuses the action, or null when it is allowed. */
export function checkTaskAction(actionName, { task, actor, now }) {
  const { by, from, guards = [], statusError = 'wrong_status' } = TASK_ACTIONS[actionName];
  const party = getTaskParty(task, actor);
  if (party === null) return 'not_found';
  if (!by.includes(party)) return 'forbidden';
  if (!from.includes(task.status)) {
    return task.status === 'cancelled' ? 'task_cancelled' : statusError;
  }
  return guards.map((guard) => guard({ task, actor, now })).find(Boolean) ?? null;
}

export function isTaskActionAllowed(actionName, { task, actor, now }) {
  return checkTaskAction(actionName, { task, actor, now }) === null;
}
