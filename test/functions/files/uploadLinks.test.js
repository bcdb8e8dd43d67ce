import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@dasti/domain/durations';
import { MAX_FILE_BYTES } from '@dasti/domain/limits';
import { expect, test } from 'vitest';
import { signUp } from '../../../dev/scenarios/people.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { putBytes } from './putBytes.js';

const { backend, advocate, runner } = await setUpFixture();
const bytes = Buffer.from('0123456789');

function requestLink(sizeBytes = bytes.length, user = advocate) {
  return backend.call(user, 'files.requestUpload', { uploadId: randomUUID(), sizeBytes });
}

test('a link stores one object and answers a repeat with 412', async () => {
  const link = await requestLink();
  expect([await putBytes(link, bytes), await putBytes(link, bytes)]).toEqual([200, 412]);
});

test.each([9, 11])('a link for %i bytes refuses 10', async (sizeBytes) => {
  expect(await putBytes(await requestLink(sizeBytes), bytes)).toBe(400);
});

test('a link is refused without its signed headers', async () => {
  const { url } = await requestLink();
  expect(await putBytes({ url, headers: {} }, bytes)).toBe(403);
});

test('a link is refused for another object', async () => {
  const { url, headers } = await requestLink();
  expect(await putBytes({ url: url.replace('/incoming/', '/tasks/'), headers }, bytes)).toBe(403);
});

test('a link cannot read the object that it stored', async () => {
  const link = await requestLink();
  await putBytes(link, bytes);
  expect((await fetch(link.url, { headers: link.headers })).status).toBe(403);
});

test('a link expires after five minutes', async () => {
  const link = await requestLink();
  backend.clock.advance(5 * MINUTE_MS);
  expect(await putBytes(link, bytes)).toBe(400);
});

test.each([
  [0, { code: 'file_empty' }],
  [MAX_FILE_BYTES + 1, { code: 'file_too_large', details: { maxMegabytes: 15 } }],
  [1.5, { code: 'invalid_input', details: { field: 'sizeBytes' } }],
])('sizeBytes %d is refused', async (sizeBytes, expectedError) => {
  await expect(requestLink(sizeBytes)).rejects.toMatchObject(expectedError);
});

test('an account that is not approved gets 100 links a day', async () => {
  const user = await signUp(backend, { role: 'runner' });
  const resetsAt = backend.clock.now() + DAY_MS;
  await backend.db.doc(`rateLimits/uploads_${user.id}`).set({ count: 99, resetsAt });

  await requestLink(1, user);

  await expect(requestLink(1, user)).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAt: resetsAt },
  });
});

test('each link of a request counts against the daily limit', async () => {
  const resetsAt = backend.clock.now() + DAY_MS;
  await backend.db.doc(`rateLimits/uploads_${runner.id}`).set({ count: 997, resetsAt });
  const uploads = ['first', 'second'].map((uploadId) => ({ uploadId, sizeBytes: 1 }));
  const requestLinks = () => backend.call(runner, 'files.requestUploads', { uploads });

  await requestLinks();

  await expect(requestLinks()).rejects.toMatchObject({ code: 'rate_limited' });
});
