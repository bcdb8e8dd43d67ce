/** Converts a document snapshot to `{ id, ...fields }`, or to null when it does not exist. */
export function toRecord(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

export async function readRecord(reference) {
  return toRecord(await reference.get());
}

export async function readRecords(query) {
  return (await query.get()).docs.map(toRecord);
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
