import { DAY_MS } from '@dasti/domain/durations';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { deleteFiles } from '../../../functions/src/files/deleteFiles.js';
import { saveFile } from '../../../functions/src/files/fileStore.js';
import { createTestBackend } from '../../support/createTestBackend.js';
import { listFileKeys } from '../../support/storedRecords.js';

let backend;

beforeEach(async () => {
  backend = await createTestBackend();
});
afterEach(() => backend.close());

function saveFiles(fileKeys) {
  const bytes = Buffer.from('content');
  return Promise.all(fileKeys.map((fileKey) => saveFile(backend, { fileKey, bytes })));
}

test('the job deletes its keys and its prefix, and ignores a missing key', async () => {
  await saveFiles(['tasks/a/1', 'tasks/a/2', 'tasks/ab/1', 'users/u/1', 'users/u/2']);
  await deleteFiles(backend, { fileKeys: ['users/u/1', 'users/u/missing'], prefix: 'tasks/a/' });

  expect(await listFileKeys(backend)).toEqual(['tasks/ab/1', 'users/u/2']);
});

test.each([
  ['incoming', 30],
  ['exports', 1],
])('the sweep deletes an object under %s/ at the age of %i day(s)', async (prefix, dayCount) => {
  await saveFiles([`${prefix}/u/old`, 'tasks/a/1']);
  backend.clock.advance(1);
  await saveFiles([`${prefix}/u/recent`]);
  backend.clock.advance(dayCount * DAY_MS - 1);
  await backend.runSweep();

  expect(await listFileKeys(backend)).toEqual([`${prefix}/u/recent`, 'tasks/a/1']);
});
