import { recordNotice } from '../notices/recordNotice.js';

const SUBMITTED = { advocate: 'task_submitted', deadlineField: 'autoConfirmAt' };

/** The notice kind that each party gets for an action. Notices about money come from settlement. */
const ACTION_NOTICES = {
  post: { advocate: 'task_posted' },
  accept: { advocate: 'task_accepted', deadlineField: 'windowEndsAt' },
  markOnTheWay: { advocate: 'task_on_the_way' },
  markAtCourt: { advocate: 'task_at_court' },
  submitReceipt: SUBMITTED,
  replaceReceipt: SUBMITTED,
  voidReceipt: { advocate: 'receipt_voided', runner: 'receipt_voided' },
  autoConfirm: { advocate: 'task_completed' },
  operatorConfirm: { advocate: 'task_completed' },
  cancel: { runner: 'task_cancelled' },
  expire: { advocate: 'task_expired' },
  operatorCancel: { advocate: 'task_cancelled', runner: 'task_cancelled' },
  reportBlocker: { advocate: 'blocker_reported' },
  clearBlocker: { advocate: 'blocker_cleared', runner: 'blocker_cleared' },
  // A runner cannot list cancelled tasks, so this notice is the way back to a court fee claim.
  abandon: { advocate: 'task_abandoned', runner: 'task_cancelled', includesActor: true },
};

/** Each of these makes the one before it obsolete, so they share one notice for each task. */
const PROGRESS_KINDS = ['task_accepted', 'task_on_the_way', 'task_at_court', 'task_submitted'];

/** Notifies each party that `action` concerns; the one who took it only with `includesActor`. */
export function recordActionNotices(unit, task, action) {
  const { advocate, runner, deadlineField, includesActor } = ACTION_NOTICES[action] ?? {};
  const params = deadlineField ? { at: task[deadlineField] } : {};
  const recipients = [
    { userId: task.advocateId, kind: advocate },
    { userId: task.runnerId, kind: runner },
  ];
  for (const { userId, kind } of recipients) {
    if (userId && kind && (includesActor || userId !== unit.actor.id)) {
      const id = PROGRESS_KINDS.includes(kind) ? `progress_${task.id}` : unit.generateId();
      recordNotice(unit, { id, userId, kind, task, params });
    }
  }
}
