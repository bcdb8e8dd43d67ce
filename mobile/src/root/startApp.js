import { restoreLanguage } from '../i18n/language';
import { setEnvironment } from '../store/environment';
import { watchNetwork } from '../store/network';
import { restoreServerClock } from '../store/serverClock';
import { restoreSession, useSessionStore } from '../store/session';
import { restoreCodeRequest } from '../store/signIn';
import { loadRootModule } from './LazySignedInRoot';

/** Lets the download overlap the first render. `LazySignedInRoot` reports a failure. */
function preloadRootModule() {
  if (useSessionStore.getState().userId) loadRootModule().catch(() => {});
}

/**
 * Restores the device's saved state, with no network request on the way, and then calls
 * `onStarted`. Unreadable state leaves the defaults in place. Returns a cleanup function.
 */
export function startApp(environment, onStarted) {
  setEnvironment(environment);
  Promise.allSettled([
    restoreLanguage(),
    restoreServerClock().then(restoreCodeRequest),
    restoreSession().then(preloadRootModule),
  ]).then(onStarted);
  return watchNetwork(environment.connection.healthUrl);
}
