import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { buildTokenClaims } from '../access/support/accessFixture.js';

export const RULES_SOURCE = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');

/** Loads the rules into the project of `backend`. `connect(user)` returns a client's Firestore. */
export async function createRulesEnvironment({ projectId }) {
  // The client SDK logs a warning for each denied write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: RULES_SOURCE },
  });
  const createContext = (user) =>
    user
      ? environment.authenticatedContext(user.id, buildTokenClaims(user))
      : environment.unauthenticatedContext();
  return { connect: (user) => createContext(user).firestore(), close: () => environment.cleanup() };
}

export async function isPermitted(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
