import { email } from '@dasti/domain/fields/email';
import { gstin } from '@dasti/domain/fields/gstin';
import * as z from 'zod/mini';

/** Stored in Secret Manager. Every other setting comes from `functions/.env`. */
export const SECRET_NAMES = ['SIGN_IN_CODE_SECRET', 'SMTP_PASSWORD'];

const TEXT = { schema: z.string(), description: 'text' };
const EMAIL = { schema: email, description: 'an e-mail address' };

const SETTING_FORMATS = {
  APP_URL: { schema: z.url({ protocol: /^https$/ }), description: 'an https URL' },
  SUPPORT_EMAIL: EMAIL,
  FILES_BUCKET: {
    schema: z.string().check(z.regex(/^[a-z\d][a-z\d._-]+[a-z\d]$/)),
    description: 'a bucket name without gs://',
  },
  SIGN_IN_CODE_SECRET: {
    schema: z.string().check(z.minLength(32)),
    description: 'at least 32 characters',
  },
  SMTP_HOST: { schema: z.hostname(), description: 'a host name' },
  SMTP_PORT: {
    schema: z.pipe(z.coerce.number(), z.int().check(z.minimum(1), z.maximum(65535))),
    description: 'a port number',
  },
  SMTP_USER: TEXT,
  SMTP_PASSWORD: TEXT,
  MAIL_FROM: EMAIL,
  SUPPLIER_NAME: TEXT,
  SUPPLIER_ADDRESS: TEXT,
  SUPPLIER_GSTIN: { schema: gstin, description: 'a GSTIN with a valid check character' },
  SUPPLIER_SAC: {
    schema: z.string().check(z.regex(/^99\d{4}$/)),
    description: 'a 6-digit SAC that starts with 99',
  },
};

/** Throws one error that names every missing or malformed setting and quotes no value. */
function parseEnvironment(environment) {
  const values = {};
  const problems = [];
  for (const [name, { schema, description }] of Object.entries(SETTING_FORMATS)) {
    const text = environment[name]?.trim();
    const parsed = schema.safeParse(text);
    if (!text) problems.push(`${name} is missing`);
    else if (!parsed.success) problems.push(`${name} must be ${description}`);
    else values[name] = parsed.data;
  }
  if (problems.length > 0) throw new Error(`Invalid settings: ${problems.join('; ')}.`);
  return values;
}

export function readSettings(environment) {
  const values = parseEnvironment(environment);
  return {
    bucketName: values.FILES_BUCKET,
    mail: {
      fromAddress: values.MAIL_FROM,
      server: {
        host: values.SMTP_HOST,
        port: values.SMTP_PORT,
        user: values.SMTP_USER,
        password: values.SMTP_PASSWORD,
      },
    },
    settings: {
      signInCodeSecret: values.SIGN_IN_CODE_SECRET,
      appUrl: new URL(values.APP_URL).origin,
      supportEmail: values.SUPPORT_EMAIL,
      supplier: {
        name: values.SUPPLIER_NAME,
        address: values.SUPPLIER_ADDRESS,
        gstin: values.SUPPLIER_GSTIN,
        stateCode: values.SUPPLIER_GSTIN.slice(0, 2),
        sac: values.SUPPLIER_SAC,
      },
    },
  };
}
