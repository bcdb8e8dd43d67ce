import { readRecords } from '../../../functions/src/core/records.js';

/** Resolves to a random record in `state`, or to undefined when there is none. */
export async function pickRecord({ backend, random }, collectionName, state) {
  const query = backend.db.collection(collectionName).where('state', '==', state);
  return random.pickItem(await readRecords(query));
}
