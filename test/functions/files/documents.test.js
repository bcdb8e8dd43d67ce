import { createHash } from 'node:crypto';
import { MAX_FILE_BYTES } from '@dasti/domain/limits';
import { describe, expect, test } from 'vitest';
import { createSamplePdf, createSamplePdfOfSize } from '../../../dev/sampleFiles.js';
import {
  attachDocument,
  createDraft,
  createTaskInStatus,
  startPayment,
} from '../../../dev/scenarios/tasks.js';
import { uploadFile } from '../../../dev/scenarios/uploads.js';
import { readRecords } from '../../../functions/src/core/records.js';
import { readDocuments } from '../../../functions/src/files/documentStore.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { listFileKeys } from '../../support/storedRecords.js';

const { backend, advocate, runner } = await setUpFixture();
const pdf = await createSamplePdf({ pageCount: 4 });

async function createEmptyDraft() {
  return (await createDraft(backend, { advocate, documents: [] })).id;
}

function callAttach(taskId, uploadId) {
  return backend.call(advocate, 'files.attachDocument', { taskId, uploadId, name: 'Plaint.pdf' });
}

async function expectStoredCount(taskId, expectedCount) {
  const fileKeys = (await readDocuments(backend, taskId)).map(({ fileKey }) => fileKey);
  expect(fileKeys).toHaveLength(expectedCount);
  expect(await listFileKeys(backend, `tasks/${taskId}/`)).toEqual(fileKeys.sort());
}

describe('attaching to a draft', () => {
  test('records what the bytes are, whatever the name says', async () => {
    const taskId = await createEmptyDraft();
    const id = await attachDocument(backend, { advocate, taskId, name: 'scan.jpg', bytes: pdf });

    const sha256 = createHash('sha256').update(pdf).digest('hex');
    expect(await readDocuments(backend, taskId)).toMatchObject([
      {
        id,
        name: 'scan.jpg',
        mime: 'application/pdf',
        sizeBytes: pdf.length,
        pageCount: 4,
        sha256,
      },
    ]);
  });

  test('accepts exactly 15 MB', async () => {
    const taskId = await createEmptyDraft();
    const bytes = await createSamplePdfOfSize(MAX_FILE_BYTES);
    await attachDocument(backend, { advocate, taskId, bytes });

    expect(await readDocuments(backend, taskId)).toMatchObject([{ sizeBytes: 15_728_640 }]);
  });

  test.each([
    ['वकालतनामा "अंतिम", प्रति.pdf', 'वकालतनामा "अंतिम", प्रति.pdf'],
    [' CS 123/2024\n.pdf', 'CS 123-2024.pdf'],
  ])('stores the name %j as %j', async (name, expectedName) => {
    const draft = await createDraft(backend, { advocate, documents: [{ name }] });
    expect(await readDocuments(backend, draft.id)).toMatchObject([{ name: expectedName }]);
  });

  test('stores nothing of a refused file', async () => {
    const taskId = await createEmptyDraft();
    const bytes = await createSamplePdf({ userPassword: 'secret' });

    await expect(attachDocument(backend, { advocate, taskId, bytes })).rejects.toMatchObject({
      code: 'pdf_password_protected',
    });
    await expectStoredCount(taskId, 0);
  });

  test('a repeat returns the first result, even after payment has started', async () => {
    const task = await createDraft(backend, { advocate, documents: [] });
    const uploadId = await uploadFile(backend, advocate, pdf);
    const firstResult = await callAttach(task.id, uploadId);
    await startPayment(backend, { advocate, task });

    expect(await callAttach(task.id, uploadId)).toEqual(firstResult);
  });

  test('two concurrent requests for one upload attach it once', async () => {
    const taskId = await createEmptyDraft();
    const uploadId = await uploadFile(backend, advocate, pdf);
    await Promise.all([callAttach(taskId, uploadId), callAttach(taskId, uploadId)]);

    await expectStoredCount(taskId, 1);
  });

  test('of two files that race for the tenth position, one is refused', async () => {
    const draft = await createDraft(backend, {
      advocate,
      documents: Array(9).fill({ bytes: pdf }),
    });
    const uploadIds = [
      await uploadFile(backend, advocate, pdf),
      await uploadFile(backend, advocate, pdf),
    ];
    const outcomes = await Promise.allSettled(uploadIds.map((id) => callAttach(draft.id, id)));

    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['too_many_documents']);
    await expectStoredCount(draft.id, 10);
  });

  test('is refused while a payment is being confirmed', async () => {
    const task = await createDraft(backend, { advocate });
    await startPayment(backend, { advocate, task });

    await expect(attachDocument(backend, { advocate, taskId: task.id })).rejects.toMatchObject({
      code: 'payment_confirming',
    });
  });
});

async function storeUploads(files, fields) {
  const uploadIds = [];
  for (const bytes of files) uploadIds.push(await uploadFile(backend, advocate, bytes));
  return uploadIds.map((uploadId) => ({ uploadId, name: 'Plaint.pdf', ...fields }));
}

function attachAll(taskId, uploads) {
  return backend.call(advocate, 'files.attachDocuments', { taskId, uploads });
}

describe('attaching several files in one request', () => {
  test('keeps their order', async () => {
    const taskId = await createEmptyDraft();
    const uploads = await storeUploads([pdf, pdf, pdf]);
    await attachAll(taskId, uploads);

    const documents = await readDocuments(backend, taskId);
    expect(documents.map(({ id }) => id)).toEqual(uploads.map(({ uploadId }) => uploadId));
  });

  test('stores none when one is refused, and leaves the others attachable', async () => {
    const taskId = await createEmptyDraft();
    const uploads = await storeUploads([pdf, Buffer.from('plain text')]);
    await expect(attachAll(taskId, uploads)).rejects.toMatchObject({
      code: 'file_type_unsupported',
    });
    await expectStoredCount(taskId, 0);

    await attachAll(taskId, [uploads[0]]);
    await expectStoredCount(taskId, 1);
  });

  test('counts all of them against the limit of ten', async () => {
    const taskId = await createEmptyDraft();
    await attachAll(taskId, await storeUploads(Array(9).fill(pdf)));

    await expect(attachAll(taskId, await storeUploads([pdf, pdf]))).rejects.toMatchObject({
      code: 'too_many_documents',
    });
  });

  test('returns the first result to a repeat', async () => {
    const taskId = await createEmptyDraft();
    const uploads = await storeUploads([pdf, pdf]);
    const firstResult = await attachAll(taskId, uploads);

    expect(await attachAll(taskId, uploads)).toEqual(firstResult);
  });

  test('refuses an upload that is listed twice', async () => {
    const [upload] = await storeUploads([pdf]);
    await expect(attachAll(await createEmptyDraft(), [upload, upload])).rejects.toMatchObject({
      code: 'invalid_input',
      details: { field: 'uploads' },
    });
  });

  test('refuses two replacements of one document', async () => {
    const { taskId, documentId } = await createTaskWithDocument('posted');
    const uploads = await storeUploads([pdf, pdf], { replacesDocumentId: documentId });

    await expect(attachAll(taskId, uploads)).rejects.toMatchObject({
      code: 'document_already_replaced',
    });
  });
});

async function createTaskWithDocument(status) {
  const { id: taskId } = await createTaskInStatus(backend, { advocate, runner, status });
  const [{ id: documentId }] = await readDocuments(backend, taskId);
  return { taskId, documentId };
}

describe('a corrected document', () => {
  function replaceDocument({ taskId, documentId }) {
    return attachDocument(backend, { advocate, taskId, replacesDocumentId: documentId });
  }

  test('marks the one that it replaces', async () => {
    const original = await createTaskWithDocument('posted');
    const correctedId = await replaceDocument(original);

    expect(await readDocuments(backend, original.taskId)).toMatchObject([
      { id: original.documentId, replacedByDocumentId: correctedId },
      { id: correctedId, replacesDocumentId: original.documentId, replacedByDocumentId: null },
    ]);
  });

  test('notifies the runner', async () => {
    const original = await createTaskWithDocument('accepted');
    await replaceDocument(original);

    const noticesQuery = backend.db
      .collection('notices')
      .where('taskId', '==', original.taskId)
      .where('kind', '==', 'document_corrected');
    expect(await readRecords(noticesQuery)).toMatchObject([{ userId: runner.id }]);
  });

  test('is locked during the cancellation window', async () => {
    const original = await createTaskWithDocument('accepted');
    const input = { ...original, kind: 'document', documentId: await replaceDocument(original) };

    await expect(backend.call(runner, 'files.getFileLink', input)).rejects.toMatchObject({
      code: 'documents_locked',
    });
  });

  test('cannot replace a document that is already replaced', async () => {
    const original = await createTaskWithDocument('posted');
    await replaceDocument(original);

    await expect(replaceDocument(original)).rejects.toMatchObject({
      code: 'document_already_replaced',
    });
  });

  test.each(['draft', 'submitted'])('is refused in status %s', async (status) => {
    const original = await createTaskWithDocument(status);
    await expect(replaceDocument(original)).rejects.toMatchObject({ code: 'wrong_status' });
  });
});

describe('removing', () => {
  test("deletes a draft's document and its file", async () => {
    const input = await createTaskWithDocument('draft');
    await backend.call(advocate, 'files.removeDocument', input);
    await backend.runJobs();

    await expectStoredCount(input.taskId, 0);
  });

  test('is refused after payment', async () => {
    const input = await createTaskWithDocument('posted');
    await expect(backend.call(advocate, 'files.removeDocument', input)).rejects.toMatchObject({
      code: 'wrong_status',
    });
  });
});
