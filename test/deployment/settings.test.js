import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { resolveFromRoot } from '../../dev/stack/paths.js';
import { readSettings, SECRET_NAMES } from '../../functions/src/settings/readSettings.js';
import { VALID_ENVIRONMENT } from './validEnvironment.js';

test('valid settings are parsed, and the GSTIN gives the state of the supplier', () => {
  expect(readSettings(VALID_ENVIRONMENT)).toEqual({
    bucketName: 'dasti-files',
    mail: {
      fromAddress: 'no-reply@dasti.test',
      server: { host: 'smtp.dasti.test', port: 587, user: 'dasti', password: 'smtp-password' },
    },
    settings: {
      signInCodeSecret: 's'.repeat(32),
      appUrl: 'https://app.dasti.test',
      supportEmail: 'support@dasti.test',
      supplier: {
        name: 'Sample Supplier',
        address: '1 Sample Road',
        gstin: '07AAAAA0000A1Z4',
        stateCode: '07',
        sac: '999799',
      },
    },
  });
});

test.each(Object.keys(VALID_ENVIRONMENT))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: undefined })).toThrow(
    `Invalid settings: ${name} is missing.`,
  );
});

test.each([
  ['APP_URL', 'http://app.dasti.test', 'an https URL'],
  ['APP_URL', 'app.dasti.test', 'an https URL'],
  ['SUPPORT_EMAIL', 'support', 'an e-mail address'],
  ['FILES_BUCKET', 'gs://dasti-files', 'a bucket name without gs://'],
  ['SIGN_IN_CODE_SECRET', 's'.repeat(31), 'at least 32 characters'],
  ['SMTP_HOST', 'smtp://smtp.dasti.test', 'a host name'],
  ['SMTP_PORT', '70000', 'a port number'],
  ['SUPPLIER_GSTIN', '07AAAAA0000A1Z5', 'a GSTIN with a valid check character'],
  ['SUPPLIER_SAC', '9997', 'a 6-digit SAC that starts with 99'],
])('%s=%s is refused without quoting the value', (name, value, description) => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    new Error(`Invalid settings: ${name} must be ${description}.`),
  );
});

test('one error names every invalid setting', () => {
  expect(() => readSettings({ ...VALID_ENVIRONMENT, SMTP_PORT: 'x', SMTP_USER: ' ' })).toThrow(
    'SMTP_PORT must be a port number; SMTP_USER is missing',
  );
});

test('.env.example lists every setting that is not a secret', () => {
  const example = parseEnv(readFileSync(resolveFromRoot('functions/.env.example'), 'utf8'));

  expect([...Object.keys(example), ...SECRET_NAMES].sort()).toEqual(
    Object.keys(VALID_ENVIRONMENT).sort(),
  );
});
