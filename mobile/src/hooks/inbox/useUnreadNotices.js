import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import { useMemo } from 'react';

import {
  buildMatchingUnreadNoticesQuery,
  buildUnreadNoticesQuery,
} from '../../api/queries/notices';
import { useSession } from '../account/useSession';
import { useLiveList } from '../server/useLiveList';

/** Every app start reads this page. Beyond it, the badge shows "10+". */
const UNREAD_PAGE_SIZE = 10;

/** The newest page of unread notices. */
export function useUnreadNotices() {
  const { user } = useSession();
  const { items, ...list } = useLiveList(buildUnreadNoticesQuery(user.id), {
    pageSize: UNREAD_PAGE_SIZE,
    persist: true,
  });
  return { ...list, notices: items, unreadCount: items.length };
}

/** The unread notices whose `field` is `value`. They are queried only when the newest page is full. */
export function useMatchingUnreadNotices(field, value) {
  const { user } = useSession();
  const newest = useUnreadNotices();
  const matching = useLiveList(
    newest.hasMore ? buildMatchingUnreadNoticesQuery(user.id, field, value) : null,
    { pageSize: MAX_PAGE_SIZE },
  );
  const notices = useMemo(
    () =>
      matching.isLive ? matching.items : newest.notices.filter((notice) => notice[field] === value),
    [matching.isLive, matching.items, newest.notices, field, value],
  );
  return { notices, isLive: newest.hasMore ? matching.isLive : newest.isLive };
}

/** A thread is unread while its `message_received` notice is. */
export function useUnreadThreadTaskIds() {
  const { notices } = useMatchingUnreadNotices('kind', 'message_received');
  return useMemo(() => new Set(notices.map(({ taskId }) => taskId)), [notices]);
}

/** The props of the inbox's CountBadge. */
export function useInboxBadge() {
  const { unreadCount, hasMore } = useUnreadNotices();
  return { count: unreadCount, hasMore };
}
