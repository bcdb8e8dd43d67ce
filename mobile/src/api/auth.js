import { getConnection } from '../store/environment';
import { waitForCacheReads } from '../store/offlineCache';

/** Resolves to the user's ID. */
export async function signInWithToken(customToken) {
  const client = await getConnection().loadFirebaseClient();
  return client.signIn(customToken);
}

/** Calls `onChange` with the ID that Firebase Auth holds credentials for, or with null. */
export function watchAuthUserId(onChange) {
  const subscription = waitForCacheReads()
    .then(getConnection().loadFirebaseClient)
    .then(
      (client) => client.watchUserId(onChange),
      // Without the client there is nothing to watch, and every request reports the failure.
      () => null,
    );
  return () => {
    subscription.then((unsubscribe) => unsubscribe?.());
  };
}

/** Refreshes the ID token unless it carries `role`. Rejects if the new token lacks it too. */
export async function ensureRoleClaim(role) {
  const client = await getConnection().loadFirebaseClient();
  for (const forceRefresh of [false, true]) {
    if ((await client.getRoleClaim({ forceRefresh })) === role) return role;
  }
  throw new Error(`The refreshed ID token does not have the role claim "${role}".`);
}
