export default {
  court: { TIS_HAZARI: 'तीस हज़ारी', ROHINI: 'रोहिणी', PATIALA_HOUSE: 'पटियाला हाउस' },
  serviceCategory: {
    processingFee: 'प्रोसेस फीस (तलबाना)',
    certifiedCopy: 'सर्टिफाइड कॉपी',
    eFiling: 'ई-फाइलिंग',
  },
  service: {
    PF: 'प्रोसेस फीस',
    PF_RC: 'प्रोसेस फीस, RC के साथ',
    CC: 'सर्टिफाइड कॉपी',
    EF_FRESH: 'ई-फाइलिंग: नया केस',
    EF_IA: 'ई-फाइलिंग: अंतरिम अर्ज़ी',
    EF_MISC: 'ई-फाइलिंग: मिसलेनियस अर्ज़ी',
  },
  status: {
    draft: 'ड्राफ्ट',
    posted: 'पोस्ट हुआ',
    accepted: 'ले लिया गया',
    on_the_way: 'रास्ते में',
    at_court: 'कोर्ट में',
    submitted: 'जमा हो गया',
    done: 'पूरा हुआ',
    cancelled: 'रद्द',
  },
  blockerReason: {
    registry_objection: 'रजिस्ट्री का ऑब्जेक्शन',
    counter_closed: 'काउंटर बंद है',
    papers_missing: 'कागज़ पूरे नहीं हैं',
    cannot_attend: 'पहुँचना मुमकिन नहीं',
  },
  feeLine: { service: 'सर्विस फीस', platform: 'प्लेटफ़ॉर्म फीस', court: 'कोर्ट फीस' },
};
