// Android can destroy the app while the camera is open. A FileField recovers the photo when it
// mounts, so the next start returns to the task that was on screen.
import { MINUTE_MS } from '@dasti/domain/durations';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { accountStorage } from '../store/accountStorage';
import { logStorageError } from '../store/deviceStorage';
import { getServerNow } from '../store/serverClock';

const STORAGE_KEY = 'interruptedTask';
export const RESTORATION_TTL_MS = 30 * MINUTE_MS;

/** Records the screen `routeName` of `taskId` for as long as the app is in the background. */
export function useRecordInterruptedTask(taskId, routeName = 'TaskDetail') {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      const expiresAt = getServerNow() + RESTORATION_TTL_MS;
      const record = appState === 'active' ? null : { routeName, taskId, expiresAt };
      accountStorage.setItem(STORAGE_KEY, record).catch(logStorageError);
    });
    return () => subscription.remove();
  }, [routeName, taskId]);
}

async function restoreTask(navigation) {
  const record = await accountStorage.getItem(STORAGE_KEY);
  if (!record) return;
  await accountStorage.removeItem(STORAGE_KEY);
  // The home screen is not focused when a deep link started the app.
  if (getServerNow() < record.expiresAt && navigation.isFocused()) {
    navigation.navigate(record.routeName, { taskId: record.taskId });
  }
}

/** Call from the home screen. */
export function useRestoreInterruptedTask() {
  const navigation = useNavigation();
  useEffect(() => {
    restoreTask(navigation).catch(logStorageError);
  }, [navigation]);
}
