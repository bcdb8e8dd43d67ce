import { File } from 'expo-file-system';

/** Pickers can report no size, or the size before conversion, so the file itself is measured. */
export async function getFileSize(uri) {
  return new File(uri).size;
}

export function deleteTemporaryFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
