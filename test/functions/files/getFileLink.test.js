import { MINUTE_MS } from '@dasti/domain/durations';
import { describe, expect, test } from 'vitest';
import { createSampleJpeg, createSamplePdf } from '../../../dev/sampleFiles.js';
import { createBackend } from '../../../dev/scenarios/createBackend.js';
import { createTaskInStatus } from '../../../dev/scenarios/tasks.js';
import { uploadFile } from '../../../dev/scenarios/uploads.js';
import { readRecord, readRecords } from '../../../functions/src/core/records.js';
import { readDocuments } from '../../../functions/src/files/documentStore.js';
import { downloadBytes } from '../../support/downloads.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { putBytes } from './putBytes.js';

const { backend, advocate, runner, operator } = await setUpFixture({
  runnerOptions: { hasPortrait: true },
});
const pdf = await createSamplePdf({ text: 'Written statement' });
const jpeg = await createSampleJpeg();

const getLink = (user, input) => backend.call(user, 'files.getFileLink', input);
const rejectRequest = () => Promise.reject(new Error('Storage is unavailable.'));
const createBackendAt = (now) => createBackend({ ...backend, clock: { now: () => now } });

async function createTask(status, { name, receipt } = {}) {
  const documents = [{ bytes: pdf, name }];
  const task = await createTaskInStatus(backend, { advocate, runner, status, documents, receipt });
  const [document] = await readDocuments(backend, task.id);
  return { task, documentInput: { kind: 'document', taskId: task.id, documentId: document.id } };
}

describe('a download link', () => {
  async function createDocumentLink(name) {
    return getLink(advocate, (await createTask('draft', { name })).documentInput);
  }

  test('returns the PDF byte for byte', async () => {
    expect(await downloadBytes(await createDocumentLink())).toEqual(pdf);
  });

  test('names the file in any script, with the extension of its type', async () => {
    const { headers } = await fetch((await createDocumentLink('वाद "A", प्रति')).url);
    const [, encodedName] = headers.get('content-disposition').split("filename*=UTF-8''");
    expect(decodeURIComponent(encodedName)).toBe('वाद "A", प्रति.pdf');
  });

  test('cannot write', async () => {
    expect(await putBytes(await createDocumentLink(), jpeg)).toBe(403);
  });

  test('is refused without its signature', async () => {
    const [objectUrl] = (await createDocumentLink()).url.split('?');
    expect((await fetch(objectUrl)).status).toBe(403);
  });

  test('expires after five minutes', async () => {
    const { url } = await createDocumentLink();
    backend.clock.advance(5 * MINUTE_MS);
    expect((await fetch(url)).status).toBe(400);
  });
});

describe("the runner's document link", () => {
  function openAtWindowEnd({ task, documentInput }, offsetMs = 0) {
    const { call } = createBackendAt(task.windowEndsAt + offsetMs);
    return call(runner, 'files.getFileLink', documentInput);
  }

  function cancelBeforeWindowEnd({ task }) {
    const { call } = createBackendAt(task.windowEndsAt - 1);
    return call(advocate, 'tasks.cancelTask', { taskId: task.id, version: task.version });
  }

  test('is refused 1 ms before the window ends', async () => {
    const opening = openAtWindowEnd(await createTask('at_court'), -1);
    await expect(opening).rejects.toMatchObject({ code: 'documents_locked' });
  });

  test('is issued when the window ends', async () => {
    const link = await openAtWindowEnd(await createTask('accepted'));
    expect(await downloadBytes(link)).toEqual(pdf);
  });

  test('stops a cancellation on a server whose clock is behind', async () => {
    const accepted = await createTask('accepted');
    await openAtWindowEnd(accepted);

    await expect(cancelBeforeWindowEnd(accepted)).rejects.toMatchObject({
      code: 'cancellation_window_closed',
    });
  });

  test('and a concurrent cancellation never both succeed', async () => {
    const accepted = await createTask('accepted');
    const outcomes = await Promise.allSettled([
      openAtWindowEnd(accepted),
      cancelBeforeWindowEnd(accepted),
    ]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

test("each of the operator's openings is logged, and none of the advocate's", async () => {
  const { task, documentInput } = await createTask('posted');
  for (const user of [operator, advocate, operator]) await getLink(user, documentInput);

  const entries = await readRecords(
    backend.db.collection('auditLog').where('taskId', '==', task.id),
  );
  const expectedEntry = {
    operatorId: operator.id,
    action: 'openFile',
    details: { kind: 'document', documentId: documentInput.documentId },
  };
  expect(entries).toMatchObject([expectedEntry, expectedEntry]);
});

test("an operator's request that returns no link is not logged", async () => {
  const { verificationId } = await readRecord(backend.db.doc(`users/${advocate.id}`));
  const bucket = { file: () => ({ getMetadata: rejectRequest, getSignedUrl: rejectRequest }) };
  const input = { kind: 'idImage', verificationId, imageIndex: 0 };

  await expect(
    createBackend({ ...backend, getBucket: () => bucket }).call(
      operator,
      'files.getFileLink',
      input,
    ),
  ).rejects.toThrow('Storage is unavailable.');

  const query = backend.db.collection('auditLog').where('details.kind', '==', 'idImage');
  expect(await readRecords(query)).toEqual([]);
});

test('the advocate downloads the receipt', async () => {
  const { task } = await createTask('submitted', { receipt: { bytes: jpeg } });
  const link = await getLink(advocate, { kind: 'receipt', taskId: task.id });
  expect(await downloadBytes(link)).toEqual(jpeg);
});

test('the advocate downloads the objection slip', async () => {
  const { task } = await createTask('at_court');
  await backend.call(runner, 'tasks.reportBlocker', {
    taskId: task.id,
    reason: 'registry_objection',
    slipUploadId: await uploadFile(backend, runner, jpeg),
  });

  const link = await getLink(advocate, { kind: 'slip', taskId: task.id });
  expect(link).toMatchObject({ name: `Objection slip ${task.reference}.jpg`, mime: 'image/jpeg' });
  expect(await downloadBytes(link)).toEqual(jpeg);
});

test("the advocate downloads the assigned runner's portrait", async () => {
  const { task } = await createTask('accepted');
  const link = await getLink(advocate, { kind: 'portrait', taskId: task.id });
  expect(await downloadBytes(link)).toEqual(await createSampleJpeg({ text: runner.fullName }));
});

describe('an ID image', async () => {
  const { verificationId } = await readRecord(backend.db.doc(`users/${runner.id}`));
  const input = { kind: 'idImage', verificationId, imageIndex: 1 };

  test('opens for the operator', async () => {
    const expectedBytes = await createSampleJpeg({ text: `Aadhaar back: ${runner.fullName}` });
    expect(await downloadBytes(await getLink(operator, input))).toEqual(expectedBytes);
  });

  test('is refused to the person who submitted it', async () => {
    await expect(getLink(runner, input)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test('a missing id is refused by its field name', async () => {
  await expect(getLink(advocate, { kind: 'document', taskId: 'task-1' })).rejects.toMatchObject({
    code: 'invalid_input',
    details: { field: 'documentId', cause: 'required' },
  });
});
