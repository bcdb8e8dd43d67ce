import { readPages } from '../../core/records.js';

/**
 * Calls `addWrite(batch, reference, record)` for each record of `collectionPath` that matches the
 * optional `filter`. Each page is one commit, so no commit grows with the number of matches.
 */
export async function writeMatches(db, { collectionPath, filter }, addWrite) {
  const collection = db.collection(collectionPath);
  for await (const records of readPages(filter ? collection.where(...filter) : collection)) {
    const batch = db.batch();
    records.forEach((record) => addWrite(batch, collection.doc(record.id), record));
    await batch.commit();
  }
}
