import { readRecords } from '../../../functions/src/core/records.js';

/** Resolves to every record of the collection, oldest first. */
export function readCollection(backend, collectionName) {
  return readRecords(backend.db.collection(collectionName).orderBy('createdAt'));
}
