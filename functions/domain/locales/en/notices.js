export default {
  task_posted: {
    title: 'Task posted',
    body: 'Your payment for {{reference}} is confirmed. Runners at the court can see it now.',
  },
  task_accepted: {
    title: 'A runner accepted your task',
    body: '{{reference}} has a runner. You can cancel for a full refund until {{at, instant}}.',
  },
  task_on_the_way: {
    title: 'Runner on the way',
    body: 'The runner for {{reference}} has left for the court.',
  },
  task_at_court: {
    title: 'Runner at court',
    body: 'The runner for {{reference}} has reached the court.',
  },
  task_submitted: {
    title: 'Filed: your receipt is ready',
    body: 'Check the receipt for {{reference}}, then confirm or report a problem. It confirms itself on {{at, instant}}.',
  },
  task_completed: {
    title: 'Task completed',
    body: '{{reference}} is confirmed as done. Its receipt and filing record stay with the task.',
  },
  task_cancelled: {
    title: 'Task cancelled',
    body: '{{reference}} was cancelled. Nothing more is to be filed or spent on it.',
  },
  task_expired: {
    title: 'Not filed: no runner took your task',
    body: 'No runner accepted {{reference}} by its filing date, so it was cancelled with a full refund. You can post it again.',
  },
  task_abandoned: {
    title: 'Not filed: the runner gave up',
    body: 'The runner could not complete {{reference}}. It was cancelled with a full refund. You can post it again.',
  },
  blocker_reported: {
    title: 'The runner cannot complete a task',
    body: '{{reference}} is held up. Open it now to see the reason.',
  },
  blocker_cleared: {
    title: 'The filing can go ahead',
    body: 'The hold-up on {{reference}} is marked as sorted out.',
  },
  document_corrected: {
    title: 'A corrected document was added',
    body: 'The advocate added a document to {{reference}}. Check the list before you print or file.',
  },
  message_received: {
    title: 'New message',
    body: 'You have a message on {{reference}}.',
  },
  receipt_voided: {
    title: 'Receipt set aside',
    body: 'Dasti found the receipt on {{reference}} to be wrong. The runner must upload the right one.',
  },
  no_runner_warning: {
    title: 'Due today, and no runner yet',
    body: 'Nobody has accepted {{reference}}, which is due today. It can still be cancelled for a full refund and filed another way.',
  },
  not_at_court_warning: {
    title: 'Due today, and the runner is not at court',
    body: 'The runner for {{reference}} has not reached the court yet. Check with them while there is time.',
  },
  auto_confirm_reminder: {
    title: 'Please check your receipt',
    body: '{{reference}} confirms itself on {{at, instant}}. Report any problem before then.',
  },
  copy_ready: {
    title: 'Certified copy due',
    body: 'The court said that the copy for {{reference}} would be ready on {{date, calendarDate}}.',
  },
  court_closed: {
    title: 'Court closed on the filing date',
    body: 'The court is now closed on {{date, calendarDate}}, the filing date of {{reference}}.',
  },
  payment_failed: {
    title: 'Payment failed: task not posted',
    body: 'The bank declined or never confirmed the payment for {{reference}}. Your draft is kept, and you can pay again. A double charge is refunded automatically.',
  },
  payment_unconfirmed: {
    title: 'A payment has no answer yet',
    body: 'The bank has not confirmed {{amountPaise, rupees}} for {{reference}}, so the task is not posted. A double charge is refunded automatically.',
  },
  payment_unused: {
    title: 'A payment is being returned',
    body: '{{amountPaise, rupees}} arrived for {{reference}} when it was no longer due, and posted nothing. It is being refunded in full.',
  },
  refund_started: {
    title: 'Refund on its way',
    body: '{{amountPaise, rupees}} for {{reference}} is going back to the account that paid it.',
  },
  refund_completed: {
    title: 'Refund sent',
    body: '{{amountPaise, rupees}} for {{reference}} has been refunded, with reference {{refundRef}}. If your bank does not show it within 10 days, write to Dasti.',
  },
  refund_stuck: {
    title: 'A refund is held up',
    body: 'The refund of {{amountPaise, rupees}} for {{reference}} has not gone through. It is still owed in full.',
  },
  earning_created: {
    title: 'You earned money',
    body: '{{amountPaise, rupees}} for {{reference}} was added to your earnings.',
  },
  earning_reversed: {
    title: 'An earning was taken back',
    body: '{{amountPaise, rupees}} for {{reference}} was taken back after a refund. See Earnings for the details.',
  },
  court_fee_claimed: {
    title: 'A court fee needs settling',
    body: 'The runner of {{reference}} reports paying {{amountPaise, rupees}} at the counter.',
  },
  court_fee_settled: {
    title: 'Court fee settled',
    body: 'Dasti has decided your court fee claim for {{reference}}. See the task for the outcome.',
  },
  court_fee_rejected: {
    title: 'Court fee claim not approved',
    body: 'Open {{reference}} to see the reason. You can claim again with better proof.',
  },
  payout_paid: {
    title: 'Payout sent',
    body: '{{amountPaise, rupees}} was paid to your UPI ID. The bank reference is in Earnings.',
  },
  upi_changed: {
    title: 'Your UPI ID was changed',
    body: 'Your payouts will go to the new UPI ID shown in Earnings. If you did not change it, tell Dasti at once.',
  },
  dispute_opened: {
    title: 'A problem was reported',
    body: 'A problem was reported on {{reference}}. Confirmation and payout wait until it is settled.',
  },
  dispute_withdrawn: {
    title: 'A report was withdrawn',
    body: 'The problem reported on {{reference}} was withdrawn.',
  },
  dispute_resolved: {
    title: 'A report was settled',
    body: 'Dasti has settled the problem reported on {{reference}}. Open the task for the outcome.',
  },
  verification_submitted: {
    title: 'A verification awaits review',
    body: 'A new submission is in the Review Queue.',
  },
  verification_approved: {
    title: 'You are verified',
    body: 'Dasti has approved your details. You can start now.',
  },
  verification_rejected: {
    title: 'Verification not approved',
    body: 'Open Dasti to see the reason and send your details again.',
  },
  account_suspended: {
    title: 'Your account is suspended',
    body: 'You can still see your account and your money. Write to Dasti to have it reviewed.',
  },
  account_restored: {
    title: 'Your account is restored',
    body: 'You can use Dasti as before.',
  },
  deletion_requested: {
    title: 'An account deletion was requested',
    body: 'The request is in Needs Attention.',
  },
};
