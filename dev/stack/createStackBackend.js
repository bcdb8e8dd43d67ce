import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@dasti/domain/durations';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { readRecords } from '../../functions/src/core/records.js';
import { createServices } from '../../functions/src/createServices.js';
import { DEV_PROJECT_ID } from '../addresses.js';
import { createBackend } from '../scenarios/createBackend.js';
import { retryClosedTransactions } from './retryClosedTransactions.js';
import { createStackDependencies } from './stack.js';

const PROBLEM_LOGGER = { info() {}, warn: console.warn, error: console.error };

const POLL_INTERVAL_MS = 25;
const TRIGGER_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Resolves once the `processOperation` trigger has attempted every job. It polls, because the
 * emulator can withhold a write that commits while a listener starts, until the next write.
 */
async function waitForTriggers(db) {
  const unfinishedQuery = db.collection('operations').where('dueAt', '>', 0);
  const deadline = performance.now() + TRIGGER_TIMEOUT_MS;
  while ((await readRecords(unfinishedQuery)).some(({ attemptCount }) => attemptCount === 0)) {
    if (performance.now() > deadline) {
      throw new Error(`processOperation left a job unattempted for ${TRIGGER_TIMEOUT_MS} ms.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/**
 * An in-process backend on the data and `standIns` of a running stack. The stack's own functions
 * handle webhooks and jobs, so `runJobs` only waits for them.
 */
export function createStackBackend(stack, standIns) {
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  const { mailer, clock, settings } = createStackDependencies(stack);
  const services = createServices({
    app,
    gateway: standIns.gateway,
    notifier: standIns.notifier,
    mailer: { ...mailer, messages: standIns.mailMessages },
    getBucket: async () => standIns.bucket,
    clock,
    settings,
    logger: PROBLEM_LOGGER,
  });
  retryClosedTransactions(services.db);

  async function runJobs() {
    await standIns.flushWebhooks();
    await waitForTriggers(services.db);
  }
  return { ...createBackend(services), runJobs, close: () => deleteApp(app) };
}
