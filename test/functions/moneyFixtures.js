import { parse } from 'csv-parse/sync';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { seedFees } from '../../dev/scenarios/fees.js';
import { createAdvocate, createOperator, createRunner } from '../../dev/scenarios/people.js';
import * as scenarios from '../../dev/scenarios/tasks.js';
import { readRecord, readRecords } from '../../functions/src/core/records.js';
import { handleWebhook } from '../../functions/src/payments/handleWebhook.js';
import { createTestBackend } from '../support/createTestBackend.js';

/**
 * Registers the hooks of a test file with one backend and one user of each role. Its tasks are
 * certified copies: ₹389.40 in total, ₹59.40 of it GST, with a payout of ₹200.
 */
export function setUpMoneyFixture() {
  const fixture = {
    readRecord: (path) => readRecord(fixture.backend.db.doc(path)),

    findRecords: (collectionName, filters) =>
      readRecords(
        Object.entries(filters).reduce(
          (query, [fieldName, value]) => query.where(fieldName, '==', value),
          fixture.backend.db.collection(collectionName),
        ),
      ),

    readTask: (task) => scenarios.readTask(fixture.backend, task.id),

    createRunner: (options) => createRunner(fixture.backend, { upiId: 'ravi@okbank', ...options }),

    createTask(status, options) {
      const { backend, advocate, runner } = fixture;
      return scenarios.createTaskInStatus(backend, { advocate, runner, status, ...options });
    },

    startPayment: (task) =>
      scenarios.startPayment(fixture.backend, { advocate: fixture.advocate, task }),

    runTaskCommand: (user, commandName, task, input) =>
      scenarios.runTaskCommand(fixture.backend, user, commandName, { taskId: task.id, ...input }),

    runOversight: (name, task, input) =>
      fixture.runTaskCommand(fixture.operator, `oversight.${name}`, task, {
        reason: 'Agreed by phone',
        ...input,
      }),

    callAsOperator: (commandName, input) =>
      fixture.backend.call(fixture.operator, commandName, input),
  };

  beforeAll(async () => {
    fixture.backend = await createTestBackend();
    fixture.operator = await createOperator(fixture.backend);
    [fixture.advocate, fixture.runner] = await Promise.all([
      createAdvocate(fixture.backend),
      fixture.createRunner(),
      seedFees(fixture.backend),
    ]);
  });
  afterEach(async () => {
    const { backend } = fixture;
    backend.gateway.setWebhookHandler((webhook) => handleWebhook(backend, webhook));
    await backend.gateway.setFaults({});
  });
  afterAll(() => fixture.backend.close());
  return fixture;
}

/** Resolves to the sorted outcomes of concurrent commands: 'ok' or the error code. */
export async function collectOutcomes(promises) {
  const results = await Promise.allSettled(promises);
  return results.map(({ status, reason }) => (status === 'fulfilled' ? 'ok' : reason.code)).sort();
}

/** Downloads the CSV file behind `link` as one object a row, keyed by header. */
export async function downloadCsv(link) {
  const response = await fetch(link.url);
  return parse(await response.text(), { bom: true, columns: true });
}
