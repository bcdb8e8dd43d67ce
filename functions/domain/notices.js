/**
 * Every kind of notice. All of them reach the inbox and the Notifier; `isMailed` marks those that
 * involve money, a deadline or verification. `tone` is the state colour of the inbox row.
 */
export const NOTICE_KINDS = {
  task_posted: { tone: 'success', isMailed: true },
  task_accepted: { tone: 'info', isMailed: true },
  task_on_the_way: { tone: 'info', isMailed: false },
  task_at_court: { tone: 'info', isMailed: false },
  task_submitted: { tone: 'success', isMailed: true },
  task_completed: { tone: 'success', isMailed: true },
  task_cancelled: { tone: 'danger', isMailed: true },
  task_expired: { tone: 'danger', isMailed: true },
  task_abandoned: { tone: 'danger', isMailed: true },
  blocker_reported: { tone: 'danger', isMailed: true },
  blocker_cleared: { tone: 'success', isMailed: true },
  document_corrected: { tone: 'warning', isMailed: true },
  message_received: { tone: 'info', isMailed: false },
  receipt_voided: { tone: 'warning', isMailed: true },
  no_runner_warning: { tone: 'warning', isMailed: true },
  not_at_court_warning: { tone: 'warning', isMailed: true },
  auto_confirm_reminder: { tone: 'warning', isMailed: true },
  copy_ready: { tone: 'info', isMailed: true },
  court_closed: { tone: 'warning', isMailed: true },
  payment_unconfirmed: { tone: 'warning', isMailed: true },
  payment_unused: { tone: 'warning', isMailed: true },
  refund_started: { tone: 'info', isMailed: true },
  refund_completed: { tone: 'success', isMailed: true },
  refund_stuck: { tone: 'danger', isMailed: true },
  earning_created: { tone: 'success', isMailed: true },
  earning_reversed: { tone: 'danger', isMailed: true },
  court_fee_claimed: { tone: 'warning', isMailed: true },
  court_fee_settled: { tone: 'info', isMailed: true },
  payout_paid: { tone: 'success', isMailed: true },
  upi_changed: { tone: 'warning', isMailed: true },
  dispute_opened: { tone: 'danger', isMailed: true },
  dispute_withdrawn: { tone: 'info', isMailed: true },
  dispute_resolved: { tone: 'success', isMailed: true },
  verification_submitted: { tone: 'info', isMailed: true },
  verification_approved: { tone: 'success', isMailed: true },
  verification_rejected: { tone: 'danger', isMailed: true },
  account_suspended: { tone: 'danger', isMailed: true },
  account_restored: { tone: 'success', isMailed: true },
  deletion_requested: { tone: 'warning', isMailed: false },
};

/** Sent through the Notifier alone: the feed is its inbox, so it costs no write per runner. */
export const NEW_TASK_ALERT_KIND = 'new_task';
