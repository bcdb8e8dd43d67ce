import { Platform } from 'react-native';
import { getConnection } from './environment';
import { closeLiveSources } from './liveSources';
import { logWarning } from './logWarning';
import { clearSession, useSessionStore } from './session';
import { wipeAccountData } from './wipe';

async function deleteCredentials() {
  const client = await getConnection().loadFirebaseClient();
  await client.signOut();
}

/**
 * Works offline. The session record is deleted last: if the app is killed halfway, its next start
 * finds a session without credentials, and signs out again.
 */
export async function signOut() {
  if (useSessionStore.getState().isEnding) return;
  useSessionStore.setState({ isEnding: true });
  closeLiveSources();
  const results = await Promise.allSettled([deleteCredentials(), wipeAccountData()]);
  for (const { reason } of results.filter(({ status }) => status === 'rejected')) {
    logWarning('A sign-out step failed.', reason);
  }
  // Otherwise the next account would start at this account's last address.
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
  await clearSession();
}
