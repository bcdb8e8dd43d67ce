import { seedFees } from '../../../dev/scenarios/fees.js';
import {
  createAdvocate,
  createOperator,
  createRunner,
  signUp,
} from '../../../dev/scenarios/people.js';
import { createSignInClient } from '../../functions/signIn/createSignInClient.js';
import { readUser } from '../../support/storedRecords.js';
import { createHistory } from './createHistory.js';
import { createOpenWork } from './createOpenWork.js';

// The names of callers. `advocate` owns the records under test and `runner` is assigned to them.
export const ADVOCATES = ['advocate', 'otherAdvocate', 'pendingAdvocate'];
export const ROHINI_RUNNERS = ['runner', 'formerRunner', 'courtRunner', 'pendingRunner'];
export const RUNNERS = [...ROHINI_RUNNERS, 'otherCourtRunner'];
export const ACTIVE_USERS = [...ADVOCATES, ...RUNNERS, 'operator'];
export const SUSPENDED_USERS = ['suspendedAdvocate', 'suspendedRunner'];

async function createStrangers(backend) {
  return {
    noRole: await signUp(backend),
    otherAdvocate: await createAdvocate(backend),
    pendingAdvocate: await createAdvocate(backend, { verification: 'pending' }),
    courtRunner: await createRunner(backend),
    pendingRunner: await createRunner(backend, { verification: 'pending' }),
    otherCourtRunner: await createRunner(backend, { courts: ['PATIALA_HOUSE'] }),
  };
}

/** Returns the active users and their records, by name. Every task is at Rohini. */
export async function createActiveRecords(backend) {
  const operator = await createOperator(backend);
  await seedFees(backend);
  await backend.call(operator, 'fees.setCourtFeeCap', { courtFeeCapPaise: 5_000_00 });
  const calendar = { court: 'ROHINI', closures: [], workingDays: [] };
  await backend.call(operator, 'courts.saveCourtCalendar', calendar);

  const strangers = await createStrangers(backend);
  await backend.call(strangers.noRole, 'account.requestDeletion');
  const { verificationId } = await readUser(backend, strangers.pendingRunner);
  const history = await createHistory(backend, operator);
  const openWork = await createOpenWork(backend, { ...history, operator });

  const signInClient = createSignInClient(backend, { email: strangers.noRole.email });
  await signInClient.requestCode();
  return { operator, ...strangers, ...history, ...openWork, verificationId, signInClient };
}

export async function eraseAccount(backend, { operator, user }) {
  await backend.call(user, 'account.requestDeletion');
  await backend.call(operator, 'people.eraseUser', { userId: user.id });
  await backend.runJobs();
}

/**
 * Returns every kind of caller as `{ name, user, records }`. `records` are those of `advocate` and
 * `runner`, except that a suspended or erased caller addresses the ones that were their own.
 */
export async function createCallers(backend, records) {
  const { operator, otherAdvocate } = records;
  const suspended = await createHistory(backend, operator);
  const erased = await createHistory(backend, operator);
  const suspendedOperator = await createOperator(backend);
  for (const { id: userId } of [suspended.advocate, suspended.runner, suspendedOperator]) {
    await backend.call(operator, 'people.suspendUser', { userId, reason: 'Under inquiry.' });
  }
  await eraseAccount(backend, { operator, user: erased.advocate });
  await eraseAccount(backend, { operator, user: erased.runner });

  return [
    ...[...ACTIVE_USERS, 'noRole'].map((name) => [name, records[name]]),
    ['signedOut', null],
    ['passwordProvider', { ...records.advocate, provider: 'password' }],
    ['mismatchedClaim', { ...otherAdvocate, role: 'operator' }],
    ['suspendedOperator', suspendedOperator],
    ['suspendedAdvocate', suspended.advocate, suspended],
    ['suspendedRunner', suspended.runner, suspended],
    ['erasedAdvocate', erased.advocate, erased],
    ['erasedRunner', erased.runner, erased],
  ].map(([name, user, history]) => ({
    name,
    user,
    records: history ? { ...records, ...history } : records,
  }));
}

export function buildTokenClaims({ role, provider = 'custom' }) {
  return { ...(role && { role }), firebase: { sign_in_provider: provider } };
}
