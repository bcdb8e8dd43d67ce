import { createFunctions } from './src/createFunctions.js';
import { loadStorageSdk } from './src/files/loadStorageSdk.js';
import { createSmtpMailer } from './src/mail/createSmtpMailer.js';
import { readSettings, SECRET_NAMES } from './src/settings/readSettings.js';

/** docs/integrations.md shows how to replace the null `gateway` and `notifier`. */
function createDependencies() {
  const { mail, bucketName, settings } = readSettings(process.env);
  let bucket;
  return {
    gateway: null,
    notifier: null,
    mailer: createSmtpMailer(mail),
    async getBucket() {
      const { IdempotencyStrategy, Storage } = loadStorageSdk();
      // Every write of ours is idempotent, but by default the SDK retries only conditional ones.
      const retryOptions = { idempotencyStrategy: IdempotencyStrategy.RetryAlways };
      bucket ??= new Storage({ retryOptions }).bucket(bucketName);
      return bucket;
    },
    clock: { now: Date.now },
    settings,
  };
}

export const {
  requestCode,
  verifyCode,
  createPayment,
  account,
  task,
  file,
  money,
  health,
  gatewayWebhook,
  processOperation,
  sweep,
} = createFunctions({ createDependencies, secrets: SECRET_NAMES });
