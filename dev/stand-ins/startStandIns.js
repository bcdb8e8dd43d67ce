import { getAppUrlsByRole, getPorts, getUrls } from '../addresses.js';
import { triggerSweep } from '../stack/emulatorApi.js';
import { startHttpServer } from '../stack/startHttpServer.js';
import { createStandInBucket } from './bucket/createStandInBucket.js';
import { writeBucketAccess } from './bucket/sharedAccess.js';
import { startBucketServer } from './bucket/startBucketServer.js';
import { createRecordingNotifier } from './createRecordingNotifier.js';
import { createSharedClock } from './createSharedClock.js';
import { createStandInApp } from './createStandInApp.js';
import { createWebhookSender } from './createWebhookSender.js';
import { createStandInGateway } from './gateway/createStandInGateway.js';
import { startMailServer } from './startMailServer.js';

/**
 * Starts the bucket, gateway, Notifier, SMTP server and dev page of `stack` in this process.
 * `bucketDirectory` and `gatewayRecords` restore earlier state, and the dev page lists `logins`.
 */
export async function startStandIns(stack, { bucketDirectory, gatewayRecords, logins = [] } = {}) {
  const ports = getPorts(stack.basePort);
  const urls = getUrls(stack);
  const appUrlsByRole = getAppUrlsByRole(stack);
  const clock = createSharedClock(stack.clockPath);
  const notifier = createRecordingNotifier();
  const gateway = createStandInGateway({ clock, records: gatewayRecords });
  const webhooks = createWebhookSender(`${urls.functions}/gatewayWebhook`);
  gateway.setWebhookHandler(webhooks.send);

  const mailServer = await startMailServer({ port: ports.smtp });
  const bucketServer = await startBucketServer({
    port: ports.bucket,
    host: stack.bindHost,
    clock,
    directory: bucketDirectory,
  });
  const bucketAccess = { url: urls.bucket, credentials: bucketServer.credentials };
  writeBucketAccess(stack, bucketAccess);

  const devPage = {
    getState: async () => ({
      appUrlsByRole,
      now: clock.now(),
      logins,
      messages: mailServer.messages,
      notifications: notifier.calls,
      pendingPayments: await gateway.listPendingPayments(),
    }),
    async advanceClock(durationMs) {
      if (!Number.isInteger(durationMs) || durationMs < 0) {
        throw new Error(`durationMs must be a non-negative integer, but is ${durationMs}.`);
      }
      clock.advance(durationMs);
      await triggerSweep(stack);
    },
  };
  const targets = { gateway, notifier, devPage };
  const appUrls = [urls.app, `http://localhost:${ports.app}`, ...Object.values(appUrlsByRole)];
  const httpServer = await startHttpServer(createStandInApp({ targets, appUrls }), {
    port: ports.devPage,
    host: stack.bindHost,
  });

  return {
    gateway,
    notifier,
    bucket: createStandInBucket(bucketAccess),
    mailMessages: mailServer.messages,
    flushWebhooks: webhooks.flush,
    close: () => Promise.all([httpServer.close(), bucketServer.close(), mailServer.close()]),
  };
}
