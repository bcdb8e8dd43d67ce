/** States and union territories by GST state code, which is the first two digits of a GSTIN. */
const STATE_NAMES = {
  '01': { en: 'Jammu and Kashmir', hi: 'जम्मू और कश्मीर' },
  '02': { en: 'Himachal Pradesh', hi: 'हिमाचल प्रदेश' },
  '03': { en: 'Punjab', hi: 'पंजाब' },
  '04': { en: 'Chandigarh', hi: 'चंडीगढ़' },
  '05': { en: 'Uttarakhand', hi: 'उत्तराखंड' },
  '06': { en: 'Haryana', hi: 'हरियाणा' },
  '07': { en: 'Delhi', hi: 'दिल्ली' },
  '08': { en: 'Rajasthan', hi: 'राजस्थान' },
  '09': { en: 'Uttar Pradesh', hi: 'उत्तर प्रदेश' },
  10: { en: 'Bihar', hi: 'बिहार' },
  11: { en: 'Sikkim', hi: 'सिक्किम' },
  12: { en: 'Arunachal Pradesh', hi: 'अरुणाचल प्रदेश' },
  13: { en: 'Nagaland', hi: 'नागालैंड' },
  14: { en: 'Manipur', hi: 'मणिपुर' },
  15: { en: 'Mizoram', hi: 'मिज़ोरम' },
  16: { en: 'Tripura', hi: 'त्रिपुरा' },
  17: { en: 'Meghalaya', hi: 'मेघालय' },
  18: { en: 'Assam', hi: 'असम' },
  19: { en: 'West Bengal', hi: 'पश्चिम बंगाल' },
  20: { en: 'Jharkhand', hi: 'झारखंड' },
  21: { en: 'Odisha', hi: 'ओडिशा' },
  22: { en: 'Chhattisgarh', hi: 'छत्तीसगढ़' },
  23: { en: 'Madhya Pradesh', hi: 'मध्य प्रदेश' },
  24: { en: 'Gujarat', hi: 'गुजरात' },
  26: { en: 'Dadra and Nagar Haveli and Daman and Diu', hi: 'दादरा और नगर हवेली और दमन और दीव' },
  27: { en: 'Maharashtra', hi: 'महाराष्ट्र' },
  29: { en: 'Karnataka', hi: 'कर्नाटक' },
  30: { en: 'Goa', hi: 'गोवा' },
  31: { en: 'Lakshadweep', hi: 'लक्षद्वीप' },
  32: { en: 'Kerala', hi: 'केरल' },
  33: { en: 'Tamil Nadu', hi: 'तमिलनाडु' },
  34: { en: 'Puducherry', hi: 'पुडुचेरी' },
  35: { en: 'Andaman and Nicobar Islands', hi: 'अंडमान और निकोबार द्वीप समूह' },
  36: { en: 'Telangana', hi: 'तेलंगाना' },
  37: { en: 'Andhra Pradesh', hi: 'आंध्र प्रदेश' },
  38: { en: 'Ladakh', hi: 'लद्दाख' },
};

/** State Bar Councils. Some serve several states, so they have codes of their own. */
const STATE_BAR_NAMES = {
  DELHI: { en: 'Delhi', hi: 'दिल्ली' },
  ANDHRA_PRADESH: { en: 'Andhra Pradesh', hi: 'आंध्र प्रदेश' },
  ASSAM: {
    en: 'Assam, Nagaland, Mizoram, Arunachal Pradesh and Sikkim',
    hi: 'असम, नागालैंड, मिज़ोरम, अरुणाचल प्रदेश और सिक्किम',
  },
  BIHAR: { en: 'Bihar', hi: 'बिहार' },
  CHHATTISGARH: { en: 'Chhattisgarh', hi: 'छत्तीसगढ़' },
  GUJARAT: { en: 'Gujarat', hi: 'गुजरात' },
  HIMACHAL_PRADESH: { en: 'Himachal Pradesh', hi: 'हिमाचल प्रदेश' },
  JAMMU_KASHMIR: { en: 'Jammu and Kashmir', hi: 'जम्मू और कश्मीर' },
  JHARKHAND: { en: 'Jharkhand', hi: 'झारखंड' },
  KARNATAKA: { en: 'Karnataka', hi: 'कर्नाटक' },
  KERALA: { en: 'Kerala', hi: 'केरल' },
  MADHYA_PRADESH: { en: 'Madhya Pradesh', hi: 'मध्य प्रदेश' },
  MAHARASHTRA_GOA: { en: 'Maharashtra and Goa', hi: 'महाराष्ट्र और गोवा' },
  MANIPUR: { en: 'Manipur', hi: 'मणिपुर' },
  MEGHALAYA: { en: 'Meghalaya', hi: 'मेघालय' },
  ODISHA: { en: 'Odisha', hi: 'ओडिशा' },
  PUNJAB_HARYANA: { en: 'Punjab and Haryana', hi: 'पंजाब और हरियाणा' },
  RAJASTHAN: { en: 'Rajasthan', hi: 'राजस्थान' },
  TAMIL_NADU_PUDUCHERRY: { en: 'Tamil Nadu and Puducherry', hi: 'तमिलनाडु और पुडुचेरी' },
  TELANGANA: { en: 'Telangana', hi: 'तेलंगाना' },
  TRIPURA: { en: 'Tripura', hi: 'त्रिपुरा' },
  UTTAR_PRADESH: { en: 'Uttar Pradesh', hi: 'उत्तर प्रदेश' },
  UTTARAKHAND: { en: 'Uttarakhand', hi: 'उत्तराखंड' },
  WEST_BENGAL: { en: 'West Bengal', hi: 'पश्चिम बंगाल' },
};

/** Sorted by English name. */
export const STATE_CODES = Object.keys(STATE_NAMES).sort((first, second) =>
  STATE_NAMES[first].en < STATE_NAMES[second].en ? -1 : 1,
);

export const STATE_BAR_CODES = Object.keys(STATE_BAR_NAMES);

export function getStateName(stateCode, language = 'en') {
  return STATE_NAMES[stateCode][language];
}

export function getStateBarName(stateBarCode, language = 'en') {
  return STATE_BAR_NAMES[stateBarCode][language];
}
