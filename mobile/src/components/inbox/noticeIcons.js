const ICONS_BY_KIND_PATTERN = [
  [/^task_posted$/, 'megaphone-outline'],
  [/^task_accepted$/, 'person-outline'],
  [/^task_on_the_way$/, 'walk-outline'],
  [/^task_at_court$/, 'business-outline'],
  [/^task_completed$/, 'checkmark-done-outline'],
  [/^message_/, 'chatbubble-outline'],
  [/^(payment|refund|earning|payout|upi|court_fee)_/, 'wallet-outline'],
  [/^(verification|account|deletion)_/, 'shield-checkmark-outline'],
  [/^dispute_/, 'flag-outline'],
  [/^blocker_/, 'hand-left-outline'],
  [/^(copy_ready|court_closed)$/, 'calendar-outline'],
  [/_(warning|reminder)$/, 'alarm-outline'],
  [/^(receipt_|task_submitted$)/, 'receipt-outline'],
  [/_(cancelled|expired|abandoned)$/, 'close-circle-outline'],
];

export function getNoticeIcon(kind) {
  const match = ICONS_BY_KIND_PATTERN.find(([pattern]) => pattern.test(kind));
  return match ? match[1] : 'document-text-outline';
}
