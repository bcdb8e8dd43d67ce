export const OLDEST_FIRST = [['createdAt', 'asc']];
export const NEWEST_FIRST = [['createdAt', 'desc']];
