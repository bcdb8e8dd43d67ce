import { createHash } from 'node:crypto';
import { DomainError } from '@dasti/domain/errors';
import { DEFAULT_LANGUAGE } from '@dasti/domain/languages';
import { buildSearchTokens } from '@dasti/domain/search';
import { loadRecord } from '../core/records.js';

/** Unkeyed, so that rotating the sign-in secret keeps every address linked to its account. */
export function getEmailAddressPath(email) {
  return `emailAddresses/${createHash('sha256').update(email).digest('hex')}`;
}

function buildUserSearchTokens({ fullName, email, enrolmentId }) {
  return buildSearchTokens([fullName, email, enrolmentId]);
}

/** A complete user document in which every field that `overrides` omits is empty. */
export function buildUser(overrides) {
  return {
    email: null,
    role: null,
    state: 'active',
    fullName: null,
    phone: null,
    enrolmentId: null,
    language: DEFAULT_LANGUAGE,
    verificationState: null,
    verificationId: null,
    approvedVerificationId: null,
    billing: null,
    suspendedAt: null,
    deletionRequestedAt: null,
    erasedAt: null,
    searchTokens: buildUserSearchTokens(overrides),
    ...overrides,
  };
}

export async function findUserIdByEmail(unit, email) {
  return (await unit.get(getEmailAddressPath(email)))?.userId ?? null;
}

/** Returns the id of the new user. */
export function createUser(unit, userFields) {
  const userId = unit.generateId();
  unit.create(getEmailAddressPath(userFields.email), { userId });
  unit.create(`users/${userId}`, buildUser({ ...userFields, createdAt: unit.now }));
  return userId;
}

/** Reading the user in the transaction keeps a concurrent erasure from being partly overwritten. */
export async function loadUser(unit, userId) {
  const user = await loadRecord(unit, `users/${userId}`);
  if (user.state === 'erased') throw new DomainError('user_erased');
  return user;
}

export function updateUser(unit, user, changes) {
  const searchTokens = buildUserSearchTokens({ ...user, ...changes });
  unit.update(`users/${user.id}`, { ...changes, searchTokens });
}

export async function updateCallerAccount(unit, changes) {
  updateUser(unit, await loadUser(unit, unit.actor.id), changes);
}

export async function loadRunnerProfile(unit, userId) {
  const profile = await unit.get(`runnerProfiles/${userId}`);
  if (!profile) throw new DomainError('verification_missing');
  return profile;
}
