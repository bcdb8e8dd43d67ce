import { MINUTE_MS } from '@dasti/domain/durations';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createAdvocate, signUp } from '../../dev/scenarios/people.js';
import { createTaskInStatus, readTask, runTaskCommand } from '../../dev/scenarios/tasks.js';
import { readRecords } from '../../functions/src/core/records.js';
import { setUpFixture } from '../support/setUpFixture.js';
import { listFileKeys } from '../support/storedRecords.js';
import { eraseAccount } from './support/accessFixture.js';
import { createHistory } from './support/createHistory.js';
import { findMarkedPaths, readAllDocuments, readAllFiles } from './support/storedData.js';

const RETAINED_PATH_PATTERN = /^taxDocuments\/|^tasks\/[^/]+\/receipts\//;

const { backend, operator, runner } = await setUpFixture();

async function readStoredData() {
  return { documents: await readAllDocuments(backend), files: await readAllFiles(backend) };
}

/** Images hold no searchable marker, so they are found by the user's id in their key. */
function findPersonalData({ documents, files }, { id, markers }) {
  const paths = [
    ...findMarkedPaths(documents, markers),
    ...findMarkedPaths(files, [...markers, id]),
  ];
  return paths.filter((path) => !RETAINED_PATH_PATTERN.test(path));
}

function selectEntries({ documents, files }, pathPattern) {
  return [...documents, ...files].filter(({ path }) => pathPattern.test(path));
}

describe('an erased advocate', () => {
  let history;
  let dataBefore;
  let dataAfter;

  beforeAll(async () => {
    history = await createHistory(backend, operator);
    const { id: userId, textMarker: reason } = history.advocate;
    await backend.call(operator, 'people.suspendUser', { userId, reason });
    dataBefore = await readStoredData();
    await eraseAccount(backend, { operator, user: history.advocate });
    dataAfter = await readStoredData();
  });

  test('leaves no marker in the database or the bucket', () => {
    expect(findPersonalData(dataBefore, history.advocate).length).toBeGreaterThan(20);
    expect(findPersonalData(dataAfter, history.advocate)).toEqual([]);
  });

  test('leaves receipts and tax documents as they are', () => {
    const retainedEntries = selectEntries(dataBefore, RETAINED_PATH_PATTERN);
    // The records of 2 invoices, a credit note and a receipt; the files of an invoice and a receipt.
    expect(retainedEntries).toHaveLength(6);
    expect(selectEntries(dataAfter, RETAINED_PATH_PATTERN)).toEqual(retainedEntries);
  });

  test('leaves the accounting records as they are', () => {
    const pathPattern = /^(ledgerEntries|payments|refunds|earnings|feeQuotes)\//;
    expect(selectEntries(dataAfter, pathPattern)).toEqual(selectEntries(dataBefore, pathPattern));
  });

  test('leaves their tasks, masked', async () => {
    const { id, reference } = history.doneTask;
    expect(await readTask(backend, id)).toMatchObject({
      reference,
      status: 'done',
      advocateName: '***',
      caseTitle: '***',
    });
  });

  test('has no Authentication user', async () => {
    await expect(backend.auth.getUser(history.advocate.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('signs up again as a new user whom no earlier record names', async () => {
    const { id } = await signUp(backend, { email: history.advocate.email, role: 'advocate' });
    expect(id).not.toBe(history.advocate.id);
    expect(findMarkedPaths(dataAfter.documents, [id])).toEqual([]);
  });
});

describe('an erased runner', () => {
  let history;
  let dataAfter;

  beforeAll(async () => {
    history = await createHistory(backend, operator);
    await eraseAccount(backend, { operator, user: history.runner });
    await eraseAccount(backend, { operator, user: history.formerRunner });
    dataAfter = await readStoredData();
  });

  test.each(['runner', 'formerRunner'])(
    '%s leaves no marker in the database or the bucket',
    (name) => {
      expect(findPersonalData(dataAfter, history[name])).toEqual([]);
    },
  );

  test("leaves the advocate's messages, with the runner's name masked", async () => {
    const messages = await readRecords(
      backend.db.collection(`tasks/${history.doneTask.id}/messages`),
    );
    expect(messages.map(({ text }) => text)).toEqual([
      `${history.advocate.textMarker} for *** ***`,
    ]);
  });

  test("leaves the advocate's documents", async () => {
    const { id: taskId, documentId } = history.doneTask;
    const { url } = await backend.call(history.advocate, 'files.getFileLink', {
      kind: 'document',
      taskId,
      documentId,
    });
    expect(await (await fetch(url)).text()).toContain(history.advocate.textMarker);
  });
});

test('the sweep finishes an erasure that crashed halfway', async () => {
  const { advocate, cancelledTask } = await createHistory(backend, operator);
  const bucket = await backend.getBucket();
  const getFiles = bucket.getFiles.bind(bucket);
  const crashingGetFiles = vi.spyOn(bucket, 'getFiles').mockImplementation(async (query) => {
    if (query?.prefix === `tasks/${cancelledTask.id}/slips/`) throw new Error('Process exited.');
    return getFiles(query);
  });
  await eraseAccount(backend, { operator, user: advocate });
  crashingGetFiles.mockRestore();
  expect(await listFileKeys(backend, `tasks/${cancelledTask.id}/documents/`)).toEqual([]);
  expect((await readTask(backend, cancelledTask.id)).advocateName).toBe(advocate.fullName);

  backend.clock.advance(5 * MINUTE_MS);
  await backend.runSweep();

  expect(findPersonalData(await readStoredData(), advocate)).toEqual([]);
});

test('the sweep deletes an upload that completed after the erasure', async () => {
  const user = await signUp(backend, { role: 'runner' });
  const { url, headers } = await backend.call(user, 'files.requestUpload', {
    uploadId: 'late',
    sizeBytes: 4,
  });
  await eraseAccount(backend, { operator, user });
  await fetch(url, { method: 'PUT', headers, body: Buffer.from('late') });
  expect(await listFileKeys(backend, `incoming/${user.id}/`)).toHaveLength(1);

  backend.clock.advance(30 * MINUTE_MS);
  await backend.runSweep();

  expect(await listFileKeys(backend, `incoming/${user.id}/`)).toEqual([]);
});

test("the reason for voiding a receipt is masked by the advocate's erasure", async () => {
  const advocate = await createAdvocate(backend, { fullName: 'Farah Khan' });
  const { id } = await createTaskInStatus(backend, { advocate, runner, status: 'submitted' });
  const input = { taskId: id, reason: 'Farah Khan says it is the wrong case.' };
  await runTaskCommand(backend, operator, 'oversight.voidReceipt', input);
  await runTaskCommand(backend, operator, 'oversight.cancelTask', input);
  await backend.runJobs();

  await eraseAccount(backend, { operator, user: advocate });

  expect((await readTask(backend, id)).receiptVoidReason).toBe(
    '*** *** says it is the wrong case.',
  );
});
