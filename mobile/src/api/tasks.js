/** The fields that the feed may show. */
export function getFeedTaskPath(taskId) {
  return `tasks/${taskId}`;
}

export function getTaskDetailsPath(taskId) {
  return `taskDetails/${taskId}`;
}

/** Event IDs sort chronologically, so the default order applies. */
export function queryStatusEvents(taskId) {
  return { path: `tasks/${taskId}/statusEvents` };
}

export function queryMessages(taskId) {
  return { path: `tasks/${taskId}/messages`, orderBy: [['sentAt', 'desc']] };
}

export function queryTaskDisputes(taskId, actor) {
  const partyFilters = actor.role === 'operator' ? [] : [['partyIds', 'array-contains', actor.id]];
  return {
    path: 'disputes',
    where: [...partyFilters, ['taskId', '==', taskId]],
    orderBy: [['createdAt', 'asc']],
  };
}
