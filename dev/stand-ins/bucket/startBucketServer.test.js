import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDownloadLink, readFile, saveFile } from '../../../functions/src/files/fileStore.js';
import { createStandInBucket } from './createStandInBucket.js';
import { startBucketServer } from './startBucketServer.js';

const file = {
  fileKey: 'tasks/a/1',
  bytes: Buffer.from([0, 13, 10, 255]),
  name: 'a.pdf',
  mime: 'application/pdf',
};

async function startContext({ now = Date.now(), directory } = {}) {
  const clock = { now: () => now };
  const server = await startBucketServer({ clock, directory });
  onTestFinished(server.close);
  return { clock, getBucket: async () => createStandInBucket(server) };
}

test('a server started on the same directory has the earlier objects', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'dasti-bucket-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await saveFile(await startContext({ directory }), file);

  expect(await readFile(await startContext({ directory }), file.fileKey)).toEqual(file.bytes);
});

test.each([2001, 2099])('a link works while the clock is in %i', async (year) => {
  const context = await startContext({ now: Date.UTC(year) });
  await saveFile(context, file);
  const { url } = await createDownloadLink(context, file);

  expect((await fetch(url)).status).toBe(200);
});

test('a listing continues on its next page', async () => {
  const context = await startContext();
  for (const fileKey of ['a', 'b', 'c']) await saveFile(context, { ...file, fileKey });
  const bucket = await context.getBucket();
  const [, nextPageQuery] = await bucket.getFiles({ maxResults: 2, autoPaginate: false });
  const [secondPage] = await bucket.getFiles(nextPageQuery);

  expect(secondPage.map(({ name }) => name)).toEqual(['c']);
});
