// Files that the signed-in account keeps on the phone. Callers store a file's `key`, never its
// URI, because iOS moves the app's container on every update.
import { Directory, File, Paths } from 'expo-file-system';

/** A file name is limited to 255 bytes, and a code point takes at most 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** Never deleted, because it carries the attribute that excludes its files from iOS backups. */
const getRootDirectory = () => new Directory(Paths.document, 'accountFiles');

/** expo-file-system leaves some of these unescaped, and Android rejects them in a file URI. */
const replaceReservedCharacters = (text) => text.replace(/["*/:<>?[\\\]^`{|}]/g, '_');

function toSafeFileName(name) {
  const [, baseName, extension = ''] =
    replaceReservedCharacters(name).match(/^(.*?)(\.\w{1,4})?$/s);
  return Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}

/** Each file has a directory of its own, so it keeps the name that other apps show. */
function getDirectory(key) {
  return new Directory(getRootDirectory(), replaceReservedCharacters(key));
}

/** Moves the temporary file at `uri` into the account's storage and returns its new URI. */
export async function storeAccountFile(key, { uri, name }) {
  const directory = getDirectory(key);
  directory.create({ intermediates: true, idempotent: true });
  const destination = new File(directory, toSafeFileName(name));
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}

/** Resolves to the URI of the file kept under `key`, or to null. */
export async function findAccountFile(key) {
  const directory = getDirectory(key);
  return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
}

/** Deletes the files whose key contains `keyFragment`, or all files without one. */
export async function deleteAccountFiles(keyFragment = '') {
  const rootDirectory = getRootDirectory();
  if (!rootDirectory.exists) return;
  rootDirectory
    .list()
    .filter(({ name }) => name.includes(replaceReservedCharacters(keyFragment)))
    .forEach((directory) => directory.delete());
}
