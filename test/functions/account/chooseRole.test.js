import { expect, test, vi } from 'vitest';
import { signUp } from '../../../dev/scenarios/people.js';
import { readRecord } from '../../../functions/src/core/records.js';
import { setUpBackend } from '../../support/setUpFixture.js';

const backend = await setUpBackend();

function chooseRole(user, role) {
  return backend.call(user, 'account.chooseRole', { role });
}

async function readRoles({ id }) {
  const { role } = await readRecord(backend.db.doc(`users/${id}`));
  const { customClaims } = await backend.auth.getUser(id);
  return { account: role, claim: customClaims?.role ?? null };
}

test('stores the role in the account and in a custom claim', async () => {
  const user = await signUp(backend);
  await chooseRole(user, 'runner');
  expect(await readRoles(user)).toEqual({ account: 'runner', claim: 'runner' });
});

test('refuses a different role afterwards', async () => {
  const user = await signUp(backend, { role: 'runner' });
  await expect(chooseRole(user, 'advocate')).rejects.toMatchObject({ code: 'role_already_chosen' });
  expect(await readRoles(user)).toEqual({ account: 'runner', claim: 'runner' });
});

test('accepts the same role again, as after a lost reply', async () => {
  const user = await signUp(backend);
  await chooseRole(user, 'advocate');
  expect(await chooseRole(user, 'advocate')).toEqual({ role: 'advocate' });
});

test('refuses the operator role', async () => {
  const user = await signUp(backend);
  await expect(chooseRole(user, 'operator')).rejects.toMatchObject({ details: { field: 'role' } });
  expect(await readRoles(user)).toEqual({ account: null, claim: null });
});

test('two concurrent choices leave one role', async () => {
  const user = await signUp(backend);
  const outcomes = await Promise.allSettled([
    chooseRole(user, 'advocate'),
    chooseRole(user, 'runner'),
  ]);

  const { role } = outcomes.find(({ value }) => value).value;
  expect(outcomes.find(({ reason }) => reason).reason.code).toBe('role_already_chosen');
  expect(await readRoles(user)).toEqual({ account: role, claim: role });
});

test('a job sets the claim when the command fails after its commit', async () => {
  const user = await signUp(backend);
  vi.spyOn(backend.auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('Process exited.'));
  await expect(chooseRole(user, 'runner')).rejects.toThrow('Process exited.');

  await backend.runJobs();

  expect(await readRoles(user)).toEqual({ account: 'runner', claim: 'runner' });
});
