const PAYOUTS_TARGET = { name: 'Earnings', params: { tab: 'payouts' } };

/** The target of each kind of notice that concerns no task. */
const TARGETS_BY_KIND = {
  payout_paid: PAYOUTS_TARGET,
  upi_changed: PAYOUTS_TARGET,
  verification_submitted: { name: 'ReviewQueue' },
  verification_rejected: { name: 'Verification' },
  deletion_requested: { name: 'NeedsAttention' },
};

/** Returns the `{ name, params }` of the route that a notice opens. */
export function getNoticeTarget({ kind, taskId }) {
  if (!taskId) return TARGETS_BY_KIND[kind] ?? { name: 'Profile' };
  return { name: kind === 'message_received' ? 'Messages' : 'TaskDetail', params: { taskId } };
}
