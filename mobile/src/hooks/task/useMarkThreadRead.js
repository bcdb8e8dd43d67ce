import { useEffect } from 'react';

import { markNoticesRead } from '../../api/writes';
import { useMatchingUnreadNotices } from '../inbox/useUnreadNotices';
import { useIsScreenVisible } from '../layout/useIsScreenVisible';

/** Clears the unread mark of a task's thread while the calling screen is visible. */
export function useMarkThreadRead(taskId) {
  const isVisible = useIsScreenVisible();
  const { notices } = useMatchingUnreadNotices('kind', 'message_received');
  const noticeId = notices.find((notice) => notice.taskId === taskId)?.id;

  useEffect(() => {
    if (isVisible && noticeId) markNoticesRead([{ id: noticeId }]);
  }, [isVisible, noticeId]);
}
