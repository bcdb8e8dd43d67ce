import { NEWEST_FIRST } from './orderings';

const IS_UNREAD = ['readAt', '==', null];

export function buildNoticesQuery(userId, filters = []) {
  return {
    path: 'notices',
    where: [['userId', '==', userId], ...filters],
    orderBy: NEWEST_FIRST,
  };
}

export function buildUnreadNoticesQuery(userId) {
  return buildNoticesQuery(userId, [IS_UNREAD]);
}

export function buildMatchingUnreadNoticesQuery(userId, field, value) {
  return buildNoticesQuery(userId, [IS_UNREAD, [field, '==', value]]);
}
