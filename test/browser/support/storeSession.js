import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { DEV_FIREBASE_OPTIONS, getUrls } from '../../../dev/addresses.js';
import { requestSignInToken } from '../../../dev/scenarios/people.js';
import { readStack } from '../../../dev/stack/stack.js';

export const CLOCK_OFFSET_KEY = 'dasti/v1/serverClockOffsetMs';

/** Resolves to the user in the form in which Firebase Auth saves it. */
async function createAuthUser(customToken) {
  const app = initializeApp(DEV_FIREBASE_OPTIONS, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, getUrls(readStack()).auth, { disableWarnings: true });
  const { user } = await signInWithCustomToken(auth, customToken);
  await deleteApp(app);
  return user.toJSON();
}

/**
 * Signs `email` in through the real use cases, and stores what the app stores when a code is
 * accepted. `page` must be on the app's origin.
 */
export async function storeSession(page, backend, { email, language }) {
  const authUser = await createAuthUser(await requestSignInToken(backend, { email, language }));
  const entries = [
    [`firebase:authUser:${DEV_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`, authUser],
    ['dasti/v1/session', { userId: authUser.uid, user: null, runnerProfile: null }],
    [CLOCK_OFFSET_KEY, backend.clock.now() - Date.now()],
  ];
  await page.evaluate((storageEntries) => {
    for (const [key, value] of storageEntries) localStorage.setItem(key, JSON.stringify(value));
  }, entries);
}
