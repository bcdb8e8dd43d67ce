export function buildNoticesQuery(userId, filters = []) {
  return {
    path: 'notices',
    where: [['userId', '==', userId], ...filters],
    orderBy: [['createdAt', 'desc']],
  };
}

export function buildUnreadNoticesQuery(userId) {
  return buildNoticesQuery(userId, [['readAt', '==', null]]);
}
