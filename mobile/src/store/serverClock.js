import { SECOND_MS } from '@dasti/domain/durations';
import { create } from 'zustand';
import { deviceStorage, logStorageError } from './deviceStorage';

const STORAGE_KEY = 'serverClockOffsetMs';

/** Smaller differences are network jitter, and would make a countdown stutter. */
const MIN_CORRECTION_MS = SECOND_MS;

export const useServerClockStore = create(() => ({ offsetMs: 0 }));

/** Returns the server's time in epoch milliseconds, whatever the device's clock is set to. */
export function getServerNow() {
  return Date.now() + useServerClockStore.getState().offsetMs;
}

/** `serverTime` is taken as a reply is sent, so the estimate is never ahead of the server. */
export function syncServerClock(serverTime) {
  if (Math.abs(serverTime - getServerNow()) < MIN_CORRECTION_MS) return;
  const offsetMs = serverTime - Date.now();
  useServerClockStore.setState({ offsetMs });
  deviceStorage.setItem(STORAGE_KEY, offsetMs).catch(logStorageError);
}

export async function restoreServerClock() {
  useServerClockStore.setState({ offsetMs: (await deviceStorage.getItem(STORAGE_KEY)) ?? 0 });
}
