import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { markNoticesRead } from '../../api/writes';
import { useUnreadNotices } from '../inbox/useUnreadNotices';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Clears the unread mark of a task's thread while the calling screen is visible. */
export function useMarkThreadRead(taskId) {
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = isFocused && appState === 'active';
  const notice = useUnreadNotices().messageNotices.find((other) => other.taskId === taskId);
  const noticeId = notice?.id;

  useEffect(() => {
    if (isVisible && noticeId) markNoticesRead([{ id: noticeId }]);
  }, [isVisible, noticeId]);
}
