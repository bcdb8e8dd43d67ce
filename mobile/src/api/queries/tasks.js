/** Event IDs sort chronologically, so the default order applies. */
export function buildStatusEventsQuery(taskId) {
  return { path: `tasks/${taskId}/statusEvents` };
}

export function buildMessagesQuery(taskId) {
  return { path: `tasks/${taskId}/messages`, orderBy: [['sentAt', 'desc']] };
}

export function buildTaskDisputesQuery(taskId, actor) {
  const partyFilters = actor.role === 'operator' ? [] : [['partyIds', 'array-contains', actor.id]];
  return {
    path: 'disputes',
    where: [...partyFilters, ['taskId', '==', taskId]],
    orderBy: [['createdAt', 'asc']],
  };
}
