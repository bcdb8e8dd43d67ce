export default {
  column: {
    date: 'Date',
    entry: 'Entry',
    reference: 'Task',
    service: 'Service',
    court: 'Court',
    payoutPaise: 'For the work (₹)',
    courtFeePaise: 'Court fee paid back (₹)',
    amountPaise: 'Earned (₹)',
    paidOutPaise: 'Paid to you (₹)',
    state: 'Status',
    paidDate: 'Paid on',
    bankReference: 'Bank reference',
  },
  entry: {
    earning: 'Earning',
    cancellation_pay: 'Pay for a cancelled task',
    earning_reversal: 'Taken back after a refund',
    court_fee: 'Court fee settled',
    payout: 'Payout',
  },
  state: { pending: 'Pending', paid: 'Paid' },
};
