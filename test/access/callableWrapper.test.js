import { MAX_REQUEST_BYTES } from '@dasti/domain/limits';
import { expect, test, vi } from 'vitest';
import { signUp } from '../../dev/scenarios/people.js';
import { handleCallable } from '../../functions/src/core/handleCallable.js';
import { setUpBackend } from '../support/setUpFixture.js';
import { readUser } from '../support/storedRecords.js';
import { buildCallableRequest } from './support/backendViews.js';

const VALID_DATA = { command: 'account.withdrawDeletion' };

const backend = await setUpBackend();
const advocate = await signUp(backend, { role: 'advocate' });

function callAccount(data, user = advocate) {
  return handleCallable(backend, 'account', buildCallableRequest(user, data));
}

function padRequestData(byteCount) {
  const { rawBody } = buildCallableRequest(advocate, { ...VALID_DATA, padding: '' }).rawRequest;
  return { ...VALID_DATA, padding: 'x'.repeat(byteCount - rawBody.length) };
}

test.each(['password', 'google.com', 'anonymous'])('refuses the provider %s', async (provider) => {
  await expect(callAccount(VALID_DATA, { ...advocate, provider })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('refuses a token whose user has no account', async () => {
  await expect(callAccount(VALID_DATA, { id: 'unknown', role: 'advocate' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('accepts a request of MAX_REQUEST_BYTES', async () => {
  expect(await callAccount(padRequestData(MAX_REQUEST_BYTES))).toEqual({
    serverTime: backend.clock.now(),
  });
});

test('refuses a request one byte larger', async () => {
  await expect(callAccount(padRequestData(MAX_REQUEST_BYTES + 1))).rejects.toMatchObject({
    details: { code: 'request_too_large', maxBytes: MAX_REQUEST_BYTES },
  });
});

test.each([
  ['null data', null],
  ['string data', 'account.withdrawDeletion'],
  ['a command that is not a string', { command: ['account.withdrawDeletion'] }],
  ['an unknown area', { command: 'admin.grant' }],
  ['an unknown command', { command: 'account.setRole' }],
  ['an inherited property', { command: 'account.constructor' }],
  ["another callable's command", { command: 'signIn.verifyCode' }],
  ['the name of a job', { command: 'people.runErasure' }],
  ["the admin script's function", { command: 'people.grantOperator' }],
])('refuses %s', async (_description, data) => {
  await expect(callAccount(data)).rejects.toMatchObject({
    details: { code: 'invalid_input', field: 'command' },
  });
});

test("a requestId does not replay another user's result", async () => {
  const data = { ...VALID_DATA, requestId: 'shared-id' };
  const otherUser = await signUp(backend);
  await callAccount(data);
  await backend.call(otherUser, 'account.requestDeletion');

  await callAccount(data, otherUser);

  expect((await readUser(backend, otherUser)).deletionRequestedAt).toBeNull();
});

test("an unexpected error's message reaches neither the caller nor the log", async () => {
  vi.spyOn(backend.db, 'getAll').mockRejectedValueOnce(new Error(`No ${advocate.email}`));
  const error = await callAccount(VALID_DATA).catch((refusal) => refusal);

  expect(error.details).toEqual({ code: 'internal' });
  expect(JSON.stringify([error, backend.logs])).not.toContain(advocate.email);
});

test('client-supplied X-Forwarded-For entries do not change the rate-limited source', async () => {
  const requestCode = (index) => {
    const headers = { 'x-forwarded-for': `198.51.100.${index}, 203.0.113.7` };
    const request = buildCallableRequest(null, { email: 'chamber@example.com' }, headers);
    return handleCallable(backend, 'requestCode', request);
  };
  for (let index = 0; index < 10; index += 1)
    backend.clock.set((await requestCode(index)).resendAt);

  await expect(requestCode(10)).rejects.toMatchObject({ details: { code: 'rate_limited' } });
});
