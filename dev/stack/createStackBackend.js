import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createServices } from '../../functions/src/createServices.js';
import { DEV_PROJECT_ID } from '../addresses.js';
import { createBackend } from '../scenarios/createBackend.js';
import { createStackDependencies } from './stack.js';

const PROBLEM_LOGGER = { info() {}, warn: console.warn, error: console.error };

/** Resolves once the `processOperation` trigger has attempted every job. */
function waitForTriggers(db) {
  return new Promise((resolve, reject) => {
    const unfinishedQuery = db.collection('operations').where('dueAt', '>', 0);
    const unsubscribe = unfinishedQuery.onSnapshot(({ docs }) => {
      if (docs.some((operation) => operation.get('attemptCount') === 0)) return;
      unsubscribe();
      resolve();
    }, reject);
  });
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

  async function runJobs() {
    await standIns.flushWebhooks();
    await waitForTriggers(services.db);
  }
  return { ...createBackend(services), runJobs, close: () => deleteApp(app) };
}
