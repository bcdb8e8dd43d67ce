async function readDocumentsUnder(parent) {
  const collections = await parent.listCollections();
  const snapshots = (await Promise.all(collections.map((collection) => collection.get()))).flatMap(
    ({ docs }) => docs,
  );
  const descendants = await Promise.all(snapshots.map(({ ref }) => readDocumentsUnder(ref)));
  return [...snapshots, ...descendants.flat()];
}

/** Every document of the database, in any collection at any depth, as `{ path, text }`. */
export async function readAllDocuments({ db }) {
  const snapshots = await readDocumentsUnder(db);
  return snapshots.map((snapshot) => ({
    path: snapshot.ref.path,
    text: JSON.stringify(snapshot.data()),
  }));
}

/** Every object of the bucket as `{ path, text }`. */
export async function readAllFiles({ getBucket }) {
  const [files] = await (await getBucket()).getFiles();
  return Promise.all(
    files.map(async (file) => {
      const [bytes] = await file.download({ validation: false });
      return { path: file.name, text: JSON.stringify(file.metadata) + bytes.toString('latin1') };
    }),
  );
}

/** Returns the paths of the `entries` whose path or text holds one of `markers`. */
export function findMarkedPaths(entries, markers) {
  return entries
    .filter(({ path, text }) => markers.some((marker) => `${path} ${text}`.includes(marker)))
    .map(({ path }) => path);
}
