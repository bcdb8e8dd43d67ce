/** A complete set of production settings. No test sends mail with them. */
export const VALID_ENVIRONMENT = {
  APP_URL: 'https://app.dasti.test/',
  SUPPORT_EMAIL: 'support@dasti.test',
  FILES_BUCKET: 'dasti-files',
  SIGN_IN_CODE_SECRET: 's'.repeat(32),
  SMTP_HOST: 'smtp.dasti.test',
  SMTP_PORT: '587',
  SMTP_USER: 'dasti',
  SMTP_PASSWORD: 'smtp-password',
  MAIL_FROM: 'no-reply@dasti.test',
  SUPPLIER_NAME: 'Sample Supplier',
  SUPPLIER_ADDRESS: '1 Sample Road',
  SUPPLIER_GSTIN: '07AAAAA0000A1Z4',
  SUPPLIER_SAC: '999799',
};
