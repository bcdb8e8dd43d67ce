import { randomBytes } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createBackend } from '../../dev/scenarios/createBackend.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { clearProjectData } from '../../dev/stack/emulatorApi.js';
import { retryClosedTransactions } from '../../dev/stack/retryClosedTransactions.js';
import { createStandInBucket } from '../../dev/stand-ins/bucket/createStandInBucket.js';
import { startBucketServer } from '../../dev/stand-ins/bucket/startBucketServer.js';
import { createMovableClock } from '../../dev/stand-ins/createMovableClock.js';
import { createRecordingMailer } from '../../dev/stand-ins/createRecordingMailer.js';
import { createRecordingNotifier } from '../../dev/stand-ins/createRecordingNotifier.js';
import { createStandInGateway } from '../../dev/stand-ins/gateway/createStandInGateway.js';
import { createServices } from '../../functions/src/createServices.js';
import { handleWebhook } from '../../functions/src/payments/handleWebhook.js';
import { assertIndexesAreDeclared } from './assertIndexesAreDeclared.js';
import { createRecordingLogger } from './createRecordingLogger.js';
import { TEST_START_AT } from './testTime.js';

/**
 * An in-process backend on an emulator project of its own, with the clock frozen at `now`. Every
 * other option replaces the service of that name.
 */
export async function createTestBackend({
  now = TEST_START_AT,
  clock = createMovableClock(now),
  gateway = createStandInGateway({ clock }),
  ...serviceOverrides
} = {}) {
  const projectId = `demo-test-${randomBytes(6).toString('hex')}`;
  const app = initializeApp({ projectId }, projectId);
  const bucketServer = await startBucketServer({ clock });
  const bucket = createStandInBucket(bucketServer);
  const logger = createRecordingLogger();
  const services = {
    ...createServices({
      app,
      gateway,
      notifier: createRecordingNotifier(),
      mailer: createRecordingMailer(),
      getBucket: async () => bucket,
      clock,
      settings: DEV_SETTINGS,
      logger,
    }),
    ...serviceOverrides,
  };
  retryClosedTransactions(services.db);
  gateway?.setWebhookHandler((webhook) => handleWebhook(services, webhook));

  async function closeBackend() {
    await Promise.all([deleteApp(app), bucketServer.close(), clearProjectData(projectId)]);
    await assertIndexesAreDeclared(projectId);
  }
  return { ...createBackend(services), logs: logger.entries, projectId, close: closeBackend };
}
