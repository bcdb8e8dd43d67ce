import { useEffect, useEffectEvent } from 'react';

import { markNoticesRead } from '../../api/writes';
import { useMatchingUnreadNotices } from '../inbox/useUnreadNotices';
import { useIsScreenVisible } from '../layout/useIsScreenVisible';
import { useIsOnline } from '../server/useIsOnline';

/**
 * Marks a task's notices read when the calling screen is shown, and those that arrived meanwhile
 * when it is left. The thread's notice stays unread until the thread is opened.
 */
export function useMarkTaskNoticesRead(taskId) {
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const { notices, isLive } = useMatchingUnreadNotices('taskId', taskId);

  const markTaskNoticesRead = useEffectEvent(() => {
    // A write that is queued offline could mark a notice that the server has since replaced.
    if (isOnline) markNoticesRead(notices.filter(({ kind }) => kind !== 'message_received'));
  });

  useEffect(() => {
    if (!isVisible || !isLive) return undefined;
    markTaskNoticesRead();
    return () => markTaskNoticesRead();
  }, [isVisible, isLive, taskId]);
}
