const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
const IDENTIFIER = { ...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off' };
const DIGITS = { inputMode: 'numeric', autoComplete: 'off' };

/** Keyboard and autofill props by the name of a field in the domain's `fields`. */
export const INPUT_PRESETS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  signInCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  fullName: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  billingAddress: { autoCapitalize: 'words', autoComplete: 'street-address' },
  upiId: { ...VERBATIM, inputMode: 'email', autoComplete: 'off' },
  caseTitle: {
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'off',
    submitBehavior: 'blurAndSubmit',
  },
  rupees: { inputMode: 'decimal', autoComplete: 'off' },
  search: { ...VERBATIM, inputMode: 'search', enterKeyHint: 'search', autoComplete: 'off' },
  wholeRupees: DIGITS,
  copyCount: DIGITS,
  aadhaarLast4: DIGITS,
  timeOfDay: VERBATIM,
  enrolmentId: IDENTIFIER,
  caseNumber: IDENTIFIER,
  cnr: IDENTIFIER,
  gstin: IDENTIFIER,
  filingNumber: IDENTIFIER,
  bankReference: IDENTIFIER,
};
