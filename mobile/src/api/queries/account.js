import { NEWEST_FIRST } from './orderings';

/** The user's own records in one of the money collections, newest first. */
export function buildOwnMoneyQuery(collection, user) {
  return {
    path: collection,
    where: [[user.role === 'runner' ? 'runnerId' : 'advocateId', '==', user.id]],
    orderBy: NEWEST_FIRST,
  };
}
