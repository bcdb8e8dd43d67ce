import { createActor } from '@dasti/domain/actor';
import { DomainError } from '@dasti/domain/errors';
import { toRecord } from './records.js';

/**
 * Reads the caller's account on every request, because an ID token stays valid for an hour after a
 * suspension or an erasure. A role counts only when the custom claim and the account agree.
 * Without `needsRunnerProfile`, a runner's actor is unapproved and has no courts.
 */
export async function loadCaller(db, auth, { needsRunnerProfile }) {
  if (auth?.token.firebase?.sign_in_provider !== 'custom') throw new DomainError('not_signed_in');

  const references = [db.doc(`users/${auth.uid}`)];
  if (needsRunnerProfile && auth.token.role === 'runner') {
    references.push(db.doc(`runnerProfiles/${auth.uid}`));
  }
  const [user, runnerProfile = null] = (await db.getAll(...references)).map(toRecord);

  if (!user) throw new DomainError('not_signed_in');
  if (user.state === 'erased') throw new DomainError('account_erased');
  const role = user.role === auth.token.role ? user.role : null;
  return { user, runnerProfile, actor: createActor({ user: { ...user, role }, runnerProfile }) };
}
