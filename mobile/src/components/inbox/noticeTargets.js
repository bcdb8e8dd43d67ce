/** The screen of each kind of notice that concerns no task. */
const ROUTES_BY_KIND = {
  payout_paid: 'Earnings',
  upi_changed: 'Earnings',
  verification_submitted: 'ReviewQueue',
  verification_rejected: 'Verification',
  deletion_requested: 'NeedsAttention',
};

/** Returns the `{ name, params }` of the route that a notice opens. */
export function getNoticeTarget({ kind, taskId }) {
  if (!taskId) return { name: ROUTES_BY_KIND[kind] ?? 'Profile' };
  return { name: kind === 'message_received' ? 'Messages' : 'TaskDetail', params: { taskId } };
}
