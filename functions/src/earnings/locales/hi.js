export default {
  column: {
    date: 'तारीख',
    entry: 'एंट्री',
    reference: 'काम',
    service: 'सर्विस',
    court: 'कोर्ट',
    payoutPaise: 'काम का पैसा (₹)',
    courtFeePaise: 'कोर्ट फीस वापस (₹)',
    amountPaise: 'कमाई (₹)',
    paidOutPaise: 'आपको भेजा (₹)',
    state: 'स्टेटस',
    paidDate: 'पेमेंट की तारीख',
    bankReference: 'बैंक रेफरेंस',
  },
  entry: {
    earning: 'कमाई',
    cancellation_pay: 'कैंसल हुए काम का पैसा',
    earning_reversal: 'रिफंड के बाद वापस लिया',
    court_fee: 'कोर्ट फीस का हिसाब',
    payout: 'पेमेंट',
  },
  state: { pending: 'बाकी', paid: 'मिल गया' },
};
