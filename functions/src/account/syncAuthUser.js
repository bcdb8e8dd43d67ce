import { readRecord } from '../core/records.js';

async function createAuthUser(auth, userId) {
  try {
    await auth.createUser({ uid: userId });
  } catch (error) {
    if (error.code !== 'auth/uid-already-exists') throw error;
  }
}

/**
 * Creates the Firebase Authentication user of an account and copies its role to the custom claim.
 * That user has no e-mail address, so no other sign-in provider can be linked to it by address.
 */
export async function syncAuthUser({ db, auth }, { userId }) {
  const user = await readRecord(db.doc(`users/${userId}`));
  if (user.state === 'erased') return;
  await createAuthUser(auth, userId);
  if (user.role) await auth.setCustomUserClaims(userId, { role: user.role });
}
