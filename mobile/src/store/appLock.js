import { MINUTE_MS } from '@dasti/domain/durations';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { accountStorage } from './accountStorage';

const STORAGE_KEY = 'isAppLockEnabled';

/** Long enough to copy a case number from another app without unlocking again. */
export const LOCK_DELAY_MS = MINUTE_MS;

/** A phone left on the camera or a picker still locks eventually. */
export const PAUSED_LOCK_DELAY_MS = 15 * MINUTE_MS;

export const useAppLockStore = create(() => ({
  isLoaded: false,
  isEnabled: false,
  isLocked: false,
}));

let pauseCount = 0;

/** Runs an `operation` that leaves the app, such as the camera, without locking on its return. */
export async function runWithAppLockPaused(operation) {
  pauseCount += 1;
  try {
    return await operation();
  } finally {
    pauseCount -= 1;
  }
}

export async function setAppLockEnabled(isEnabled) {
  await accountStorage.setItem(STORAGE_KEY, isEnabled);
  useAppLockStore.setState({ isEnabled });
}

export function releaseAppLock() {
  useAppLockStore.setState({ isLocked: false });
}

/** If the lock is enabled, locks now and after each long absence. Returns a cleanup function. */
export function startAppLock() {
  let absence = null;

  accountStorage.getItem(STORAGE_KEY).then((storedValue) => {
    const isEnabled = storedValue === true;
    useAppLockStore.setState({ isLoaded: true, isEnabled, isLocked: isEnabled });
  });

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      const delayMs = pauseCount > 0 ? PAUSED_LOCK_DELAY_MS : LOCK_DELAY_MS;
      absence ??= { startedAt: Date.now(), delayMs };
    } else if (appState === 'active' && absence) {
      const elapsedMs = Date.now() - absence.startedAt;
      // A negative duration means that the device's clock was set back.
      const isExpired = elapsedMs < 0 || elapsedMs >= absence.delayMs;
      absence = null;
      if (isExpired) useAppLockStore.setState(({ isEnabled }) => ({ isLocked: isEnabled }));
    }
  });

  return () => {
    subscription.remove();
    useAppLockStore.setState(useAppLockStore.getInitialState());
  };
}
