import { DomainError } from '@dasti/domain/errors';

/** Converts a document snapshot to `{ id, ...fields }`, or to null when it does not exist. */
export function toRecord(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

export function generateId(db) {
  return db.collection('ids').doc().id;
}

export async function readRecord(reference) {
  return toRecord(await reference.get());
}

/** For a record that the caller named. Throws `not_found` when it is missing. */
export function requireRecord(record) {
  if (!record) throw new DomainError('not_found');
  return record;
}

/** Reads a required record in the transaction of `unit`. */
export async function loadRecord(unit, path) {
  return requireRecord(await unit.get(path));
}

export async function readRecords(query) {
  return (await query.get()).docs.map(toRecord);
}

/** Adds one equality filter to `query` for each entry of `filters`. */
export function whereEqual(query, filters) {
  return Object.entries(filters).reduce(
    (filteredQuery, [fieldName, value]) => filteredQuery.where(fieldName, '==', value),
    query,
  );
}

export async function countRecords(query) {
  return (await query.count().get()).data().count;
}

/** Yields every match of `query` in arrays of at most `pageSize` records. */
export async function* readPages(query, pageSize = 200) {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs.map(toRecord);
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(pageSize);
  }
}
