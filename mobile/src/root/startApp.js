import { restoreLanguage } from '../i18n/language';
import { setEnvironment } from '../store/environment';
import { restoreServerClock } from '../store/serverClock';
import { restoreSession, useSessionStore } from '../store/session';
import { restoreCodeRequest } from '../store/signIn';
import { loadRootModule } from './LazySignedInRoot';

/** Lets the download overlap the first render. `LazySignedInRoot` reports a failure. */
function preloadRootModule() {
  if (useSessionStore.getState().userId) loadRootModule().catch(() => {});
}

/**
 * Restores the device's saved state, with no network request on the way. Unreadable state leaves
 * the defaults in place.
 */
export async function startApp(environment) {
  setEnvironment(environment);
  await Promise.allSettled([
    restoreLanguage(),
    restoreServerClock().then(restoreCodeRequest),
    restoreSession().then(preloadRootModule),
  ]);
}
