/**
 * Every document of the database as `{ path, text }`. Only the REST API can query all collections
 * at any depth without naming them.
 */
export async function readAllDocuments({ projectId }) {
  const rootPath = `projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${rootPath}:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  if (!response.ok) throw new Error(`runQuery failed with status ${response.status}.`);
  return (await response.json()).map(({ document }) => ({
    path: document.name.slice(rootPath.length + 1),
    text: JSON.stringify(document.fields),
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
