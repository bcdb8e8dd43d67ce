import { OLDEST_FIRST } from './orderings';

/** The task itself holds the instant of every other status. */
export function buildTravelEventsQuery(taskId) {
  return {
    path: `tasks/${taskId}/statusEvents`,
    where: [['to', 'in', ['on_the_way', 'at_court']]],
  };
}

export function buildMessagesQuery(taskId) {
  return { path: `tasks/${taskId}/messages`, orderBy: [['sentAt', 'desc']] };
}

export function buildTaskDisputesQuery(taskId, actor) {
  const partyFilters = actor.role === 'operator' ? [] : [['partyIds', 'array-contains', actor.id]];
  return {
    path: 'disputes',
    where: [...partyFilters, ['taskId', '==', taskId]],
    orderBy: OLDEST_FIRST,
  };
}
