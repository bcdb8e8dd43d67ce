import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createRunner, ensureOperator, signUp } from '../../dev/scenarios/people.js';
import { readRecords } from '../../functions/src/core/records.js';
import { eraseAccount } from '../access/support/accessFixture.js';
import { createTestBackend } from '../support/createTestBackend.js';
import { createRulesEnvironment, isPermitted } from './rulesEnvironment.js';

let backend;
let rulesEnvironment;
let runner;

beforeAll(async () => {
  backend = await createTestBackend();
  rulesEnvironment = await createRulesEnvironment(backend);
  runner = await createRunner(backend, { verification: 'rejected' });
});
afterAll(() => Promise.all([rulesEnvironment.close(), backend.close()]));

function canMerge(user, path, fields) {
  return isPermitted(rulesEnvironment.connect(user).doc(path).set(fields, { merge: true }));
}

async function findOwnPath(collectionName) {
  const [{ id }] = await readRecords(
    backend.db.collection(collectionName).where('userId', '==', runner.id),
  );
  return `${collectionName}/${id}`;
}

describe('own preferences', () => {
  test.each([
    [{ language: 'hi' }, true],
    [{ newTaskAlerts: false }, true],
    [{ language: 'a text of any length' }, false],
    [{ language: null }, false],
    [{ newTaskAlerts: 'no' }, false],
    [{ language: 'en', role: 'operator' }, false],
  ])('writing %j is permitted: %s', async (fields, expected) => {
    expect(await canMerge(runner, `preferences/${runner.id}`, fields)).toBe(expected);
  });

  test('can be created before a role is chosen', async () => {
    const user = await signUp(backend);
    expect(await canMerge(user, `preferences/${user.id}`, { language: 'hi' })).toBe(true);
  });

  test('cannot be created again after an erasure', async () => {
    const user = await signUp(backend);
    await eraseAccount(backend, { operator: await ensureOperator(backend), user });
    expect(await canMerge(user, `preferences/${user.id}`, { language: 'hi' })).toBe(false);
  });
});

test.each([
  [{ readAt: 1_800_000_000_000 }, true],
  [{ readAt: 'today' }, false],
  [{ readAt: 1.5 }, false],
  [{ readAt: 1, kind: 'payout_paid' }, false],
  [{ readAt: 1, userId: 'another-user' }, false],
])('writing %j to an own notice is permitted: %s', async (fields, expected) => {
  expect(await canMerge(runner, await findOwnPath('notices'), fields)).toBe(expected);
});

test.each([
  ['users', { role: 'operator' }],
  ['users', { verificationState: 'approved' }],
  ['runnerProfiles', { approved: true }],
  ['runnerProfiles', { courts: ['TIS_HAZARI'] }],
  ['runnerProfiles', { upiId: 'other@okbank' }],
  ['earnings', { amountPaise: 100_00 }],
])('writing to %s under the own id is denied: %j', async (collectionName, fields) => {
  expect(await canMerge(runner, `${collectionName}/${runner.id}`, fields)).toBe(false);
});

test('approving an own verification is denied', async () => {
  expect(await canMerge(runner, await findOwnPath('verifications'), { state: 'approved' })).toBe(
    false,
  );
});

test('creating an own runner profile is denied', async () => {
  const user = await signUp(backend, { role: 'runner' });
  expect(await canMerge(user, `runnerProfiles/${user.id}`, { approved: true })).toBe(false);
});
