import { DAY_MS } from '@dasti/domain/durations';
import { ABANDONED_DATA_TTL_MS, MAX_DRAFT_COUNT } from '@dasti/domain/limits';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { createAdvocate } from '../../../dev/scenarios/people.js';
import { attachDocument, buildDraftInput } from '../../../dev/scenarios/tasks.js';
import { readDocuments } from '../../../functions/src/files/documentStore.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { listFileKeys } from '../../support/storedRecords.js';

const fixture = await setUpFixture();

function saveDraft(content, advocate = fixture.advocate) {
  return fixture.backend.call(
    advocate,
    'drafts.saveDraft',
    buildDraftInput(fixture.backend, content),
  );
}

test('an advocate under review cannot save a draft', async () => {
  const advocate = await createAdvocate(fixture.backend, { verification: 'pending' });
  await expect(saveDraft({}, advocate)).rejects.toMatchObject({ code: 'not_approved' });
});

test.each([
  [{ filingDate: '2020-01-01' }, 'filingDate'],
  [{ courtFeePaise: 10_000_01 }, 'courtFeePaise'],
  [{ caseNumber: ' ' }, 'caseNumber'],
  [{ court: 'SAKET' }, 'court'],
])('%o is refused, naming %s', async (content, expectedField) => {
  await expect(saveDraft(content)).rejects.toMatchObject({ details: { field: expectedField } });
});

test('saving unchanged content keeps the version', async () => {
  const firstResult = await saveDraft();
  expect(await saveDraft({ taskId: firstResult.taskId })).toEqual(firstResult);
});

test('details of another service are not stored', async () => {
  const { taskId } = await saveDraft({
    service: 'PF',
    partyToServe: 'Defendant 2',
    copyCount: '3',
  });
  expect(await fixture.readTask({ id: taskId })).toMatchObject({
    partyToServe: 'Defendant 2',
    copyCount: null,
  });
});

test('a posted task cannot be edited', async () => {
  const task = await fixture.createTask('posted');
  await expect(saveDraft({ taskId: task.id })).rejects.toMatchObject({ code: 'wrong_status' });
});

test('a draft past the count limit is refused', async () => {
  const advocate = await createAdvocate(fixture.backend);
  await pLimit(10).map(Array.from({ length: MAX_DRAFT_COUNT }), () => saveDraft({}, advocate));
  await expect(saveDraft({}, advocate)).rejects.toMatchObject({ code: 'too_many_drafts' });
});

test('discarding a draft deletes its files', async () => {
  const { backend, advocate } = fixture;
  const draft = await fixture.createTask('draft');
  await backend.call(advocate, 'drafts.discardDraft', { taskId: draft.id });
  await backend.runJobs();
  expect(await listFileKeys(backend, `tasks/${draft.id}/`)).toEqual([]);
});

test('a late deletion job spares the files of a new draft with the same id', async () => {
  const { backend, advocate } = fixture;
  const { id: taskId } = await fixture.createTask('draft');
  await backend.call(advocate, 'drafts.discardDraft', { taskId });
  await fixture.createTask('draft', { taskId });
  await backend.runJobs();

  const [{ fileKey }] = await readDocuments(backend, taskId);
  expect(await listFileKeys(backend, `tasks/${taskId}/`)).toEqual([fileKey]);
});

test('the sweep deletes a draft 30 days after its last edit or upload', async () => {
  const { backend, advocate } = fixture;
  const abandonedDraft = await fixture.createTask('draft');
  const activeDraft = await fixture.createTask('draft');
  backend.clock.advance(ABANDONED_DATA_TTL_MS - DAY_MS);
  await attachDocument(backend, { advocate, taskId: activeDraft.id });
  backend.clock.advance(DAY_MS);
  await backend.runSweep();
  expect(await fixture.readTask(abandonedDraft)).toBeNull();
  expect((await fixture.readTask(activeDraft)).status).toBe('draft');
});
