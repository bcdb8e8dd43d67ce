import { MINUTE_MS, SECOND_MS } from '@dasti/domain/durations';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createBackend } from '../../../dev/scenarios/createBackend.js';
import { readTokenUserId } from '../../../dev/scenarios/people.js';
import { readRecord, readRecords } from '../../../functions/src/core/records.js';
import { setUpBackend } from '../../support/setUpFixture.js';
import { createSignInClient } from './createSignInClient.js';

const backend = await setUpBackend();
let client;

beforeEach(() => {
  client = createSignInClient(backend);
});

async function signIn(signInClient) {
  await signInClient.requestCode();
  return readTokenUserId((await signInClient.verifyCode()).token);
}

describe('requestCode', () => {
  test('returns when the code expires and when another can be requested', async () => {
    const now = backend.clock.now();
    expect(await client.requestCode()).toEqual({
      resendAt: now + 30 * SECOND_MS,
      expiresAt: now + 10 * MINUTE_MS,
    });
  });

  test.each([
    [null, 'Your Dasti sign-in code', /^Your code is \d{6}\n/],
    ['hi', 'दस्ती में साइन इन करने का कोड', /^आपका कोड है \d{6}\n/],
  ])('mails the code in language %s', async (language, subject, textPattern) => {
    await client.requestCode({ language });
    expect(client.listMessages()).toEqual([
      { to: client.email, subject, text: expect.stringMatching(textPattern) },
    ]);
  });

  test('sends no second code before resendAt', async () => {
    const times = await client.requestCode();
    backend.clock.set(times.resendAt - 1);

    await expect(client.requestCode()).rejects.toMatchObject({
      code: 'resend_too_soon',
      details: times,
    });
    expect(client.listMessages()).toHaveLength(1);
  });

  test('replaces the previous code', async () => {
    const { resendAt } = await client.requestCode();
    const previousCode = client.readCode();
    backend.clock.set(resendAt);
    await client.requestCode();

    await expect(client.verifyCode(previousCode)).rejects.toMatchObject({ code: 'code_incorrect' });
  });

  test('does not store the code or the address', async () => {
    await client.requestCode();
    const storedText = JSON.stringify(await readRecords(backend.db.collection('signInCodes')));

    expect(storedText).toMatch(/"codeHash":"[0-9a-f]{64}"/);
    expect(storedText).not.toMatch(new RegExp(`\\b${client.readCode()}\\b`));
    expect(storedText).not.toContain(client.email);
  });

  test('stores a hash that is useless without the secret', async () => {
    await client.requestCode();
    const settings = { ...backend.settings, signInCodeSecret: 'a-different-secret' };
    const rekeyedBackend = createBackend({ ...backend, settings });
    const rekeyedClient = createSignInClient(rekeyedBackend, { email: client.email });

    await expect(rekeyedClient.verifyCode()).rejects.toMatchObject({ code: 'code_expired' });
  });
});

describe('a mail failure', () => {
  afterEach(() => backend.mailer.setFailure(null));

  async function requestDuringOutage() {
    backend.mailer.setFailure(new Error(`550 no mailbox for ${client.email}`));
    await expect(client.requestCode()).rejects.toMatchObject({ code: 'mail_failed' });
    backend.mailer.setFailure(null);
  }

  test('counts against neither the resend delay nor the request limit', async () => {
    for (let count = 0; count < 11; count += 1) await requestDuringOutage();
    await expect(client.requestCode()).resolves.toHaveProperty('expiresAt');
  });

  test('leaves the previous code valid', async () => {
    backend.clock.set((await client.requestCode()).resendAt);
    await requestDuringOutage();
    await expect(client.verifyCode()).resolves.toHaveProperty('token');
  });

  test('is logged without the address', async () => {
    await requestDuringOutage();
    expect(backend.logs.at(-1).message).toBe('Sign-in code mail failed');
    expect(JSON.stringify(backend.logs)).not.toContain(client.email);
  });
});

describe('verifyCode', () => {
  test('creates an active account without a role on the first sign-in', async () => {
    await client.requestCode({ language: 'hi' });
    const userId = readTokenUserId((await client.verifyCode()).token);

    expect(await readRecord(backend.db.doc(`users/${userId}`))).toMatchObject({
      email: client.email,
      role: null,
      state: 'active',
      language: 'hi',
      createdAt: backend.clock.now(),
    });
  });

  test('returns the same account on a later sign-in', async () => {
    expect(await signIn(client)).toBe(await signIn(client));
  });

  test('ignores an Authentication user that an outsider registered with the address', async () => {
    const outsider = await backend.auth.createUser({ email: client.email });
    expect(await signIn(client)).not.toBe(outsider.uid);
  });

  test('accepts a code once', async () => {
    await signIn(client);
    await expect(client.verifyCode()).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('accepts a code 1 ms before expiresAt', async () => {
    backend.clock.set((await client.requestCode()).expiresAt - 1);
    await expect(client.verifyCode()).resolves.toHaveProperty('token');
  });

  test('refuses a code at expiresAt', async () => {
    backend.clock.set((await client.requestCode()).expiresAt);
    await expect(client.verifyCode()).rejects.toMatchObject({ code: 'code_expired' });
  });

  test("refuses another address's code and reports the attempts left", async () => {
    const otherClient = createSignInClient(backend);
    await client.requestCode();
    await otherClient.requestCode();

    await expect(client.verifyCode(otherClient.readCode())).rejects.toMatchObject({
      code: 'code_incorrect',
      details: { attemptsLeft: 4 },
    });
  });

  test('accepts the correct code on the fifth attempt', async () => {
    await client.requestCode();
    for (let count = 0; count < 4; count += 1) await client.submitIncorrectCode();
    await expect(client.verifyCode()).resolves.toHaveProperty('token');
  });

  test('refuses the correct code on the sixth attempt', async () => {
    await client.requestCode();
    for (let count = 0; count < 5; count += 1) await client.submitIncorrectCode();
    await expect(client.verifyCode()).rejects.toMatchObject({ code: 'code_attempts_exhausted' });
  });

  test('two concurrent first sign-ins create one account', async () => {
    await client.requestCode();
    const outcomes = await Promise.allSettled([client.verifyCode(), client.verifyCode()]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    const users = backend.db.collection('users').where('email', '==', client.email);
    expect(await readRecords(users)).toHaveLength(1);
  });
});

describe('a redeemed code', () => {
  const sendRequest = (requestId, code) => client.verifyCode(code, { requestId });
  let userId;

  beforeEach(async () => {
    await client.requestCode();
    userId = readTokenUserId((await sendRequest('first')).token);
  });

  test('signs in a repeat of its request, as after a lost reply', async () => {
    expect(readTokenUserId((await sendRequest('first')).token)).toBe(userId);
  });

  test('refuses its requestId with another code', async () => {
    const otherCode = client.readCode() === '000000' ? '111111' : '000000';
    await expect(sendRequest('first', otherCode)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('refuses the repeat once the code has expired', async () => {
    backend.clock.advance(10 * MINUTE_MS);
    await expect(sendRequest('first')).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('allows five guesses at its requestId', async () => {
    for (let index = 0; index < 5; index += 1) {
      await expect(sendRequest(`guess-${index}`)).rejects.toMatchObject({ code: 'code_expired' });
    }
    await expect(sendRequest('first')).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('cannot be repeated when its request had no requestId', async () => {
    await client.requestCode();
    await sendRequest(null);
    await expect(sendRequest(null)).rejects.toMatchObject({ code: 'code_expired' });
  });
});

test('the first e-mail has no backup code', async () => {
  await client.requestCode();
  expect(client.readBackupCode()).toBeNull();
});

describe('the backup code of a resend', () => {
  let backupCode;

  beforeEach(async () => {
    backend.clock.set((await client.requestCode()).resendAt);
    await client.requestCode();
    backupCode = client.readBackupCode();
  });

  const expectAccepted = (input) =>
    expect(client.verifyCode(backupCode, input)).resolves.toHaveProperty('token');
  const expectRefused = (code = backupCode) =>
    expect(client.verifyCode(code)).rejects.toMatchObject({ code: 'backup_code_incorrect' });

  test('works once', async () => {
    await expectAccepted();
    await expectRefused();
  });

  test('signs in a repeat of its request', async () => {
    await expectAccepted({ requestId: 'first' });
    await expectAccepted({ requestId: 'first' });
  });

  test('is not replaced by a newer code', async () => {
    backend.clock.advance(MINUTE_MS);
    await client.requestCode();
    await expectAccepted();
  });

  test('is not invalidated by incorrect backup codes', async () => {
    for (let count = 0; count < 11; count += 1) await expectRefused('0'.repeat(20));
    await expectAccepted();
  });

  test('expires after an hour', async () => {
    backend.clock.advance(60 * MINUTE_MS);
    await expectRefused();
  });

  test('is revoked when the sign-in code is used', async () => {
    await client.verifyCode();
    await expectRefused();
  });

  test('is refused for another address', async () => {
    client = createSignInClient(backend);
    backend.clock.set((await client.requestCode()).resendAt);
    await client.requestCode();
    await expectRefused();
  });

  test('is not stored', async () => {
    const storedText = JSON.stringify(await readRecords(backend.db.collection('signInCodes')));
    expect(storedText).not.toContain(backupCode.replaceAll('-', ''));
  });
});

test('replies are the same for an address with an account and one without', async () => {
  const toRefusal = ({ code, details }) => ({ code, details });
  const collectReplies = async (signInClient) => [
    await signInClient.verifyCode('123456').catch(toRefusal),
    await signInClient.requestCode(),
    await signInClient.requestCode().catch(toRefusal),
    await signInClient.submitIncorrectCode(),
  ];
  await signIn(client);

  expect(await collectReplies(client)).toEqual(await collectReplies(createSignInClient(backend)));
});
