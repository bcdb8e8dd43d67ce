// Files that the signed-in account keeps on the phone. Callers store the relative `path`, never a
// URI, because iOS moves the app's container on every update.
import { Directory, File, Paths } from 'expo-file-system';

function getDirectory(path) {
  return new Directory(Paths.document, `accountFiles/${path}`);
}

/** Moves the file at `uri` into the directory `path`, which holds one file, and returns its URI. */
export async function keepAccountFile(path, { uri, fileName }) {
  const directory = getDirectory(path);
  directory.create({ intermediates: true, idempotent: true });
  const destination = new File(directory, fileName);
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}

/** Returns the URI of the file kept under `path`, or null. */
export async function findAccountFile(path) {
  const directory = getDirectory(path);
  return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
}

/** Deletes everything under `path`, or all kept files when it is omitted. */
export async function deleteAccountFiles(path = '') {
  const directory = getDirectory(path);
  if (directory.exists) directory.delete();
}
