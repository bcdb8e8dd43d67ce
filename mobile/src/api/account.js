import { mergeDocument } from './documents';

export function getPreferencesPath(userId) {
  return `preferences/${userId}`;
}

export function savePreferences(userId, preferences) {
  return mergeDocument(getPreferencesPath(userId), preferences);
}

/** The user's own records in one of the money collections, newest first. */
export function getOwnMoneyQuery(collection, user) {
  return {
    path: collection,
    where: [[user.role === 'runner' ? 'runnerId' : 'advocateId', '==', user.id]],
    orderBy: [['createdAt', 'desc']],
  };
}
