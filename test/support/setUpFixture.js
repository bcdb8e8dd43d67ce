import { afterAll, afterEach } from 'vitest';
import { seedFees } from '../../dev/scenarios/fees.js';
import { createAdvocate, createOperator, createRunner } from '../../dev/scenarios/people.js';
import * as scenarios from '../../dev/scenarios/tasks.js';
import { readRecord } from '../../functions/src/core/records.js';
import { handleWebhook } from '../../functions/src/payments/handleWebhook.js';
import { createTestBackend } from './createTestBackend.js';
import { findRecords } from './storedRecords.js';

/** Creates one backend for the calling file or suite, and registers the hooks that clean it up. */
export async function setUpBackend(options) {
  const backend = await createTestBackend(options);
  afterEach(async () => {
    backend.gateway.setWebhookHandler((webhook) => handleWebhook(backend, webhook));
    await backend.gateway.setFaults({});
  });
  afterAll(backend.close);
  return backend;
}

function bindReaders(backend) {
  return {
    readRecord: (path) => readRecord(backend.db.doc(path)),
    readTask: (task) => scenarios.readTask(backend, task.id),
    findRecords: (collectionPath, filters) => findRecords(backend, collectionPath, filters),

    /** Resolves to the sorted ids of the users who have a notice of `kind` about `task`. */
    async listRecipientIds(task, kind) {
      const notices = await findRecords(backend, 'notices', { taskId: task.id, kind });
      return notices.map(({ userId }) => userId).sort();
    },
  };
}

function bindScenarios(backend, { advocate, runner, operator }) {
  const runTaskCommand = (user, commandName, task, input) =>
    scenarios.runTaskCommand(backend, user, commandName, { taskId: task.id, ...input });
  return {
    createTask: (status, options) =>
      scenarios.createTaskInStatus(backend, { advocate, runner, status, ...options }),
    startPayment: (task) => scenarios.startPayment(backend, { advocate, task }),
    runTaskCommand,
    runOversight: (name, task, input) =>
      runTaskCommand(operator, `oversight.${name}`, task, { reason: 'Agreed by phone', ...input }),
    callAsOperator: (commandName, input) => backend.call(operator, commandName, input),
  };
}

/**
 * `setUpBackend` with the sample fees and one user of each role. Its tasks are certified copies:
 * ₹389.40 in total, ₹59.40 of it GST, with a payout of ₹200.
 */
export async function setUpFixture({ runnerOptions } = {}) {
  const backend = await setUpBackend();
  const createPayableRunner = (options) =>
    createRunner(backend, { upiId: 'ravi@okbank', ...options });
  const operator = await createOperator(backend);
  const [advocate, runner] = await Promise.all([
    createAdvocate(backend),
    createPayableRunner(runnerOptions),
    seedFees(backend),
  ]);
  const users = { advocate, runner, operator };
  return {
    backend,
    ...users,
    createRunner: createPayableRunner,
    ...bindReaders(backend),
    ...bindScenarios(backend, users),
  };
}
