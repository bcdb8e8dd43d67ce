import { DAY_MS } from '@dasti/domain/durations';
import { ABANDONED_DATA_TTL_MS, CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { setLogFunction } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { parseSdkLog } from '../../bench/server/parseSdkLog.js';
import { createSamplePdf } from '../../dev/sampleFiles.js';
import { advanceTask, attachDocument, createDraft } from '../../dev/scenarios/tasks.js';
import { runOperationJobs } from '../../functions/src/core/jobRunner.js';
import { setUpFixture } from '../support/setUpFixture.js';
import { putBytes } from './files/putBytes.js';

const DOCUMENT_IDS = ['petition', 'affidavit', 'vakalatnama'];

const { backend, advocate, runner, callAsOperator, createRunner, createTask, findRecords } =
  await setUpFixture();
const pdf = await createSamplePdf();
let sdkMessages;

beforeEach(async () => {
  await backend.runJobs();
  sdkMessages = [];
});

/** Only what runs inside `action` is counted, which leaves out the reads of the test itself. */
async function recordOperations(action) {
  setLogFunction((message) => sdkMessages.push(message));
  try {
    return await action();
  } finally {
    setLogFunction(null);
  }
}

function getOperationCounts() {
  const { readCount, writeCount, aggregationRequests } = parseSdkLog(sdkMessages);
  return { readCount: readCount + aggregationRequests.length, writeCount };
}

const recordedBackend = {
  ...backend,
  call: (...callArguments) => recordOperations(() => backend.call(...callArguments)),
};

async function runJobs() {
  for (const operation of await findRecords('operations')) {
    await recordOperations(() => runOperationJobs(backend, operation));
  }
}

async function attachDocuments(taskId) {
  const uploads = DOCUMENT_IDS.map((uploadId) => ({
    uploadId,
    name: uploadId,
    sizeBytes: pdf.length,
  }));
  const { links } = await recordedBackend.call(advocate, 'files.requestUploads', { uploads });
  await Promise.all(links.map((link) => putBytes(link, pdf)));
  await recordedBackend.call(advocate, 'files.attachDocuments', { taskId, uploads });
}

async function payForDraft(taskId) {
  const input = { taskId, expectedTotalPaise: 389_40, requestId: null };
  const { paymentId, gatewayRef } = await recordedBackend.call(
    advocate,
    'payments.createPayment',
    input,
  );
  await recordOperations(() => backend.gateway.completePayment(gatewayRef, 'paid'));
  await recordedBackend.call(advocate, 'payments.checkPayment', { paymentId });
}

/** Makes the calls that the two apps make. */
async function runFiling() {
  const task = await createDraft(recordedBackend, { advocate, documents: [] });
  const taskId = task.id;
  await attachDocuments(taskId);
  await payForDraft(taskId);
  await runJobs();
  await advanceTask(recordedBackend, { task, status: 'submitted', runner });
  backend.clock.advance(CANCELLATION_WINDOW_MS);
  for (const documentId of DOCUMENT_IDS) {
    await recordedBackend.call(runner, 'files.getFileLink', {
      kind: 'document',
      taskId,
      documentId,
    });
  }
  await recordedBackend.call(advocate, 'files.getFileLink', { kind: 'receipt', taskId });
  await advanceTask(recordedBackend, { task, status: 'done', advocate });
  await runJobs();
}

test('a filing with 3 documents costs the server 62 reads and 56 writes', async () => {
  await runFiling();
  expect(getOperationCounts()).toEqual({ readCount: 62, writeCount: 56 });
});

describe('an idle sweep costs only its 10 empty queries', () => {
  async function expectIdleSweep() {
    await backend.runJobs();
    await backend.runSweep();
    await recordOperations(backend.runSweep);
    expect(getOperationCounts()).toEqual({ readCount: 10, writeCount: 1 });
  }

  test('after a suspension', async () => {
    const { id: userId } = await createRunner();
    await callAsOperator('people.suspendUser', { userId, reason: 'Forged receipt.' });
    await expectIdleSweep();
  });

  test('while a dispute defers a reminder', async () => {
    const { id: taskId } = await createTask('submitted');
    await backend.call(advocate, 'disputes.openDispute', { taskId, text: 'No stamp.' });
    backend.clock.advance(DAY_MS);
    await expectIdleSweep();
  });

  test('while a later upload keeps an old draft', async () => {
    const { id: taskId } = await createTask('draft');
    backend.clock.advance(ABANDONED_DATA_TTL_MS);
    await attachDocument(backend, { advocate, taskId });
    await expectIdleSweep();
  });
});
