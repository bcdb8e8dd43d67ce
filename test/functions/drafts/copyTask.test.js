import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSamplePdf } from '../../../dev/sampleFiles.js';
import { attachDocument } from '../../../dev/scenarios/tasks.js';
import { readFile } from '../../../functions/src/files/fileStore.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { listFileKeys } from '../../support/storedRecords.js';

const fixture = await setUpFixture();

async function copyTask(source, input) {
  const { taskId } = await fixture.backend.call(fixture.advocate, 'drafts.copyTask', {
    sourceTaskId: source.id,
    taskId: randomUUID(),
    filingDate: '2027-02-01',
    withDocuments: true,
    ...input,
  });
  const documents = await fixture.findRecords(`tasks/${taskId}/documents`);
  return { ...(await fixture.readTask({ id: taskId })), documents };
}

test('the copy is a draft with the same case, the new date and no runner', async () => {
  const source = await fixture.createTask('done', { instructions: 'Two sets' });
  expect(await copyTask(source)).toMatchObject({
    status: 'draft',
    caseNumber: source.caseNumber,
    instructions: 'Two sets',
    filingDate: '2027-02-01',
    runnerId: null,
  });
});

test('documents are left out when withDocuments is false', async () => {
  const source = await fixture.createTask('cancelled');
  expect((await copyTask(source, { withDocuments: false })).documents).toEqual([]);
});

test('a corrected document is copied byte for byte, without the one it replaced', async () => {
  const { backend, advocate } = fixture;
  const source = await fixture.createTask('accepted');
  const [original] = await fixture.findRecords(`tasks/${source.id}/documents`);
  const bytes = await createSamplePdf({ text: 'Corrected' });
  await attachDocument(backend, {
    advocate,
    taskId: source.id,
    bytes,
    replacesDocumentId: original.id,
  });

  const { documents } = await copyTask(source);
  expect(await Promise.all(documents.map(({ fileKey }) => readFile(backend, fileKey)))).toEqual([
    bytes,
  ]);
});

test('a repeated copy attaches each document once', async () => {
  const source = await fixture.createTask('cancelled');
  const { id } = await copyTask(source);
  expect((await copyTask(source, { taskId: id })).documents).toHaveLength(1);
});

test('a repeated request leaves no unused file', async () => {
  const source = await fixture.createTask('cancelled');
  const { id, documents } = await copyTask(source, { requestId: 'repeated' });
  await copyTask(source, { taskId: id, requestId: 'repeated' });
  expect(await listFileKeys(fixture.backend, `tasks/${id}/`)).toEqual([documents[0].fileKey]);
});
