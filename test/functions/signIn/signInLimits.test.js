import { DAY_MS, HOUR_MS } from '@dasti/domain/durations';
import { GrpcStatus } from 'firebase-admin/firestore';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import {
  buildCounterKeys,
  CODE_REQUEST_LIMITS,
} from '../../../functions/src/signIn/signInLimits.js';
import { createTestBackend } from '../../support/createTestBackend.js';
import { createSignInClient } from './createSignInClient.js';

// The source addresses are from the documentation ranges. They are only strings in the request.
const COURT_ADDRESS = '203.0.113.7';

let backend;
let advocate;

beforeEach(async () => {
  backend = await createTestBackend();
  advocate = createSignInClient(backend);
});
afterEach(() => backend.close());

function createStranger(sourceAddress = '198.51.100.1') {
  return createSignInClient(backend, { email: advocate.email, sourceAddress });
}

async function requestCodes(client, requestCount) {
  for (let count = 0; count < requestCount; count += 1) {
    backend.clock.set((await client.requestCode()).resendAt);
  }
}

async function submitTenIncorrectCodes(client) {
  for (let count = 0; count < 10; count += 1) {
    if (count % 5 === 0) await requestCodes(client, 1);
    await client.submitIncorrectCode();
  }
}

/** Repeats a guess that used up its transaction attempts on lock timeouts, and so was not checked. */
async function submitGuessUntilChecked() {
  const errorCode = await advocate.submitIncorrectCode();
  return errorCode === GrpcStatus.ABORTED ? submitGuessUntilChecked() : errorCode;
}

describe('incorrect codes', () => {
  test('twenty concurrent guesses get five attempts', async () => {
    await advocate.requestCode();
    const errorCodes = await Promise.all(Array.from({ length: 20 }, submitGuessUntilChecked));

    // The fifth attempt reports the exhausted limit, as every later request does.
    expect(errorCodes.filter((errorCode) => errorCode === 'code_incorrect')).toHaveLength(4);
    await expect(advocate.verifyCode()).rejects.toMatchObject({ code: 'code_attempts_exhausted' });
  });

  test('a new code does not reset the daily limit of a source', async () => {
    const retryAt = backend.clock.now() + 30_000 + DAY_MS;
    await submitTenIncorrectCodes(advocate);
    await advocate.requestCode();

    await expect(advocate.verifyCode()).rejects.toMatchObject({
      code: 'sign_in_locked',
      details: { retryAt },
    });
  });

  test('the limit ends after a day', async () => {
    await submitTenIncorrectCodes(advocate);
    backend.clock.advance(DAY_MS);
    await advocate.requestCode();

    await expect(advocate.verifyCode()).resolves.toHaveProperty('token');
  });

  test("a stranger at the limit cannot use up the attempts of the advocate's code", async () => {
    const stranger = createStranger();
    await submitTenIncorrectCodes(stranger);
    await advocate.requestCode();
    for (let count = 0; count < 5; count += 1) await stranger.submitIncorrectCode();

    await expect(advocate.verifyCode()).resolves.toHaveProperty('token');
  });

  describe('after fifty in a day from five sources', () => {
    beforeEach(async () => {
      for (let index = 1; index <= 5; index += 1) {
        await submitTenIncorrectCodes(createStranger(`198.51.100.${index}`));
      }
      await advocate.requestCode();
    });

    test('the sign-in code is refused for every source', async () => {
      await expect(advocate.verifyCode()).rejects.toMatchObject({ code: 'sign_in_locked' });
    });

    test('the backup code signs in', async () => {
      await expect(advocate.verifyCode(advocate.readBackupCode())).resolves.toHaveProperty('token');
    });
  });

  test('the addresses of one IPv6 /64 prefix are one source', async () => {
    await submitTenIncorrectCodes(createStranger('2001:db8:0:1::1'));
    await advocate.requestCode();

    expect(await createStranger('2001:db8:0:1:ffff::2').submitIncorrectCode()).toBe(
      'sign_in_locked',
    );
    expect(await createStranger('2001:db8:0:2::1').submitIncorrectCode()).toBe('code_incorrect');
  });
});

describe('code requests', () => {
  /** Groups `addressCount` e-mail addresses by the source counter that their requests write. */
  function groupByCourtShard(addressCount) {
    const context = { settings: backend.settings, sourceAddress: COURT_ADDRESS };
    const shards = {};
    for (let index = 0; index < addressCount; index += 1) {
      const email = `chamber${index}@example.com`;
      (shards[buildCounterKeys(context, email).sourceShard] ??= []).push(email);
    }
    return Object.values(shards);
  }

  test('a source gets ten an hour for one address', async () => {
    const retryAt = backend.clock.now() + HOUR_MS;
    await requestCodes(advocate, 10);

    await expect(advocate.requestCode()).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAt },
    });
  });

  test('a stranger at the limit does not block the advocate', async () => {
    await requestCodes(createStranger(), 10);
    await expect(advocate.requestCode()).resolves.toHaveProperty('expiresAt');
  });

  describe('1 ms before the end of an hour with thirty from three sources', () => {
    beforeEach(async () => {
      const resetsAt = backend.clock.now() + HOUR_MS;
      for (let index = 1; index <= 3; index += 1) {
        await requestCodes(createStranger(`198.51.100.${index}`), 10);
      }
      backend.clock.set(resetsAt - 1);
    });

    test('a request is refused for every source', async () => {
      await expect(advocate.requestCode()).rejects.toMatchObject({ code: 'rate_limited' });
    });

    test("the backup code of a stranger's request signs in", async () => {
      await expect(advocate.verifyCode(advocate.readBackupCode())).resolves.toHaveProperty('token');
    });
  });

  test('a source is limited across addresses', async () => {
    const [emails] = groupByCourtShard(3000);
    const requestFromCourt = (email) =>
      createSignInClient(backend, { email, sourceAddress: COURT_ADDRESS }).requestCode();
    for (const email of emails.slice(0, 100)) await requestFromCourt(email);

    await expect(requestFromCourt(emails[100])).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('1,000 users behind one source share 16 counters and exhaust none', () => {
    const requestCounts = groupByCourtShard(1000).map((emails) => emails.length);

    expect(requestCounts).toHaveLength(16);
    expect(Math.max(...requestCounts)).toBeLessThan(CODE_REQUEST_LIMITS.maxCounts.sourceShard);
  });
});
