import { getServerNow } from '../store/serverClock';
import { mergeDocument } from './documents';

export function queryNotices(userId, filters = []) {
  return {
    path: 'notices',
    where: [['userId', '==', userId], ...filters],
    orderBy: [['createdAt', 'desc']],
  };
}

export function queryUnreadNotices(userId) {
  return queryNotices(userId, [['readAt', '==', null]]);
}

/**
 * Listeners see each write at once. Firestore rolls a rejected write back, which shows the notice
 * as unread again, so a failure needs no further handling.
 */
export function markNoticesRead(notices) {
  const readAt = Math.round(getServerNow());
  return Promise.allSettled(notices.map(({ id }) => mergeDocument(`notices/${id}`, { readAt })));
}
