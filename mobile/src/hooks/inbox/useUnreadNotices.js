import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import { useMemo } from 'react';

import { buildUnreadNoticesQuery } from '../../api/queries/notices';
import { useLiveList } from '../server/useLiveList';
import { useSession } from '../account/useSession';

/** The newest unread notices. A thread is unread while its `message_received` notice is. */
export function useUnreadNotices() {
  const { user } = useSession();
  const {
    items: notices,
    isLive,
    hasMore,
  } = useLiveList(buildUnreadNoticesQuery(user.id), {
    pageSize: MAX_PAGE_SIZE,
    persist: true,
  });

  return useMemo(() => {
    const messageNotices = notices.filter(({ kind }) => kind === 'message_received');
    const unreadThreadTaskIds = new Set(messageNotices.map(({ taskId }) => taskId));
    return {
      notices,
      isLive,
      hasMore,
      unreadCount: notices.length,
      messageNotices,
      unreadThreadTaskIds,
    };
  }, [notices, isLive, hasMore]);
}
