import { useEffect, useRef, useState } from 'react';
import { markNoticesRead } from '../../api/writes';

/**
 * Returns a function that marks every notice up to now as read. `unreadNotices` is one page, newest
 * first, so older notices enter it as newer ones leave, and they are marked in turn.
 */
export function useMarkAllNoticesRead(unreadNotices) {
  const [request, setRequest] = useState(null);
  // A rejected write makes its notice unread again, and must not be retried in a loop.
  const attemptedIdsRef = useRef(new Set());

  useEffect(() => {
    if (!request) return;
    const attemptedIds = attemptedIdsRef.current;
    const notices = unreadNotices.filter(
      ({ id, createdAt }) => createdAt <= request.cutoffAt && !attemptedIds.has(id),
    );
    notices.forEach(({ id }) => attemptedIds.add(id));
    markNoticesRead(notices);
  }, [request, unreadNotices]);

  return function markAllRead() {
    attemptedIdsRef.current.clear();
    setRequest({ cutoffAt: unreadNotices[0].createdAt });
  };
}
