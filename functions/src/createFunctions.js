import { DEDICATED_CALLABLES, FUNCTIONS_REGION, GROUPED_CALLABLES } from '@dasti/domain/callables';
import { MINUTE_MS, SECOND_MS } from '@dasti/domain/durations';
import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { handleCallable } from './core/handleCallable.js';
import { JOB_LEASE_MS } from './core/operations.js';
import { toRecord } from './core/records.js';
import { createServices } from './createServices.js';

const DEFAULT_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  concurrency: 40,
  maxInstances: 20,
};

/** Every grouped callable parses uploads of up to 15 MB, two at a time on each instance. */
const FILE_CHECKING_OPTIONS = { memory: '1GiB', timeoutSeconds: 120 };

/**
 * Defines every deployed function. `createDependencies` returns `{ gateway, notifier, mailer,
 * getBucket, clock, settings }`, and `secrets` names the Secret Manager values that it reads.
 */
export function createFunctions({ createDependencies, secrets = [] }) {
  // The runtime sets FUNCTION_TARGET. Without it the CLI is only listing the functions to deploy,
  // and provides neither settings nor secrets.
  const services = process.env.FUNCTION_TARGET
    ? createServices({ ...createDependencies(), app: initializeApp(), logger })
    : null;
  const options = { ...DEFAULT_OPTIONS, secrets };

  function defineCallables(callables, callableOptions) {
    const defineCallable = (name) =>
      onCall(callableOptions, (request) => handleCallable(services, name, request));
    return Object.fromEntries(Object.keys(callables).map((name) => [name, defineCallable(name)]));
  }

  return {
    ...defineCallables(DEDICATED_CALLABLES, options),
    ...defineCallables(GROUPED_CALLABLES, { ...options, ...FILE_CHECKING_OPTIONS }),

    health: onRequest({ ...options, cors: true, concurrency: 500 }, (_request, response) => {
      response.set('Cache-Control', 'no-store').json({ serverTime: services.clock.now() });
    }),

    gatewayWebhook: onRequest(options, async ({ rawBody = '', headers }, response) => {
      const { handleWebhook } = await import('./payments/handleWebhook.js');
      const { statusCode } = await handleWebhook(services, {
        rawBody: rawBody.toString(),
        headers,
      });
      response.sendStatus(statusCode);
    }),

    processOperation: onDocumentCreated(
      {
        ...options,
        document: 'operations/{operationId}',
        timeoutSeconds: (JOB_LEASE_MS - MINUTE_MS) / SECOND_MS,
      },
      async (event) => {
        const { runOperationJobs } = await import('./core/jobRunner.js');
        await runOperationJobs(services, toRecord(event.data));
      },
    ),

    sweep: onSchedule(
      { ...options, schedule: 'every 5 minutes', timeoutSeconds: 540 },
      async () => {
        const { runSweep } = await import('./core/runSweep.js');
        await runSweep(services);
      },
    ),
  };
}
