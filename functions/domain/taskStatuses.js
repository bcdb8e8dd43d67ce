/** The statuses of a paid task, in the only order in which they can occur. */
export const STATUS_SEQUENCE = [
  'posted',
  'accepted',
  'on_the_way',
  'at_court',
  'submitted',
  'done',
];

/** A runner is assigned and has not submitted a receipt. */
export const IN_PROGRESS_STATUSES = ['accepted', 'on_the_way', 'at_court'];

/** A runner is assigned and the task has not ended. */
export const ASSIGNED_STATUSES = [...IN_PROGRESS_STATUSES, 'submitted'];

/** The task is paid for and has no receipt yet. */
export const UNSUBMITTED_STATUSES = ['posted', ...IN_PROGRESS_STATUSES];

/** The task is paid for and has not ended. */
export const ACTIVE_STATUSES = ['posted', ...ASSIGNED_STATUSES];

/** The court is closed on the filing date of a task that is not yet filed. */
export function isHeldByCourtClosure({ isCourtClosed, status }) {
  return Boolean(isCourtClosed) && UNSUBMITTED_STATUSES.includes(status);
}
