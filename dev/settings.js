/** The settings of every dev and test backend. The supplier is fictional. */
export const DEV_SETTINGS = {
  signInCodeSecret: 'dev-only-sign-in-code-secret-0123456789',
  appUrl: 'https://app.dasti.test',
  supportEmail: 'support@dasti.test',
  supplier: {
    name: 'Sample Court Errands Private Limited',
    address: '1 Sample Road, New Delhi 110001',
    gstin: '07AAAAA0000A1Z4',
    stateCode: '07',
    sac: '999799',
  },
};
