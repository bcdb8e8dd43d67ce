// The only writes that the rules allow a client. Every other change is a command.
import { getConnection } from '../store/environment';
import { getServerNow } from '../store/serverClock';
import { getPreferencesPath } from './queries/paths';

/** Writes `fields` into a document that the user owns. Resolves when the server has stored them. */
async function mergeDocument(path, fields) {
  const client = await getConnection().loadFirestoreClient();
  await client.mergeDocument(path, fields);
}

export function savePreferences(userId, preferences) {
  return mergeDocument(getPreferencesPath(userId), preferences);
}

/**
 * Listeners see each write at once. Firestore rolls a rejected write back, which shows the notice
 * as unread again, so a failure needs no further handling.
 */
export function markNoticesRead(notices) {
  const readAt = Math.round(getServerNow());
  return Promise.allSettled(notices.map(({ id }) => mergeDocument(`notices/${id}`, { readAt })));
}
