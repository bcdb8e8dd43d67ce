export default {
  column: {
    date: 'तारीख',
    entry: 'एंट्री',
    reference: 'काम',
    service: 'सर्विस',
    court: 'कोर्ट',
    payoutPaise: 'मेहनताना (₹)',
    courtFeePaise: 'कोर्ट फीस वापस (₹)',
    amountPaise: 'कमाई (₹)',
    paidOutPaise: 'आपको भेजा (₹)',
    state: 'स्थिति',
    paidDate: 'भुगतान की तारीख',
    bankReference: 'बैंक रेफ़रेंस',
  },
  entry: {
    earning: 'कमाई',
    cancellation_pay: 'रद्द हुए काम का भुगतान',
    earning_reversal: 'रिफंड के बाद वापस लिया',
    court_fee: 'कोर्ट फीस का हिसाब',
    payout: 'भुगतान',
  },
  state: { pending: 'बाकी', paid: 'मिल गया' },
};
