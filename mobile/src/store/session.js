import { create } from 'zustand';
import { deviceStorage, logStorageError } from './deviceStorage';

const STORAGE_KEY = 'session';
const SIGNED_OUT_STATE = { userId: null, user: null, runnerProfile: null, isEnding: false };

/**
 * The signed-in account. It is restored from the device, so the first screen waits for neither
 * Firebase Auth nor Firestore. `user` is null between sign-in and the first snapshot. The tokens
 * are not here: Firebase Auth keeps them (see api/authPersistence.js).
 */
export const useSessionStore = create(() => SIGNED_OUT_STATE);

export async function restoreSession() {
  useSessionStore.setState((await deviceStorage.getItem(STORAGE_KEY)) ?? SIGNED_OUT_STATE);
}

export async function updateSession(changes) {
  if (useSessionStore.getState().isEnding) return;
  useSessionStore.setState(changes);
  const { userId, user, runnerProfile } = useSessionStore.getState();
  await deviceStorage.setItem(STORAGE_KEY, { userId, user, runnerProfile }).catch(logStorageError);
}

export async function clearSession() {
  await deviceStorage.removeItem(STORAGE_KEY).catch(logStorageError);
  useSessionStore.setState(SIGNED_OUT_STATE);
}

/** Returns the ID of the account that may keep data on this device, or null if none may. */
export function getActiveUserId() {
  const { userId, user, isEnding } = useSessionStore.getState();
  return user?.state === 'active' && !isEnding ? userId : null;
}
