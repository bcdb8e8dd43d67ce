/** The tone and icon of each state of a payment, refund, earning or payout. */
export const MONEY_STATE_APPEARANCES = {
  created: { tone: 'warning', icon: 'hourglass' },
  awaiting: { tone: 'info', icon: 'hourglass' },
  pending: { tone: 'warning', icon: 'time' },
  held: { tone: 'danger', icon: 'pause' },
  started: { tone: 'info', icon: 'sync' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  succeeded: { tone: 'success', icon: 'checkmark-circle' },
  refunded: { tone: 'neutral', icon: 'arrow-undo' },
  released: { tone: 'neutral', icon: 'arrow-undo' },
  failed: { tone: 'danger', icon: 'close-circle' },
};
