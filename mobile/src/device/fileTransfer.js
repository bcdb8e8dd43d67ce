import { File, Paths } from 'expo-file-system';
import uuid from 'react-native-uuid';
import { storeAccountFile } from './accountFiles';
import { deleteTemporaryFile } from './temporaryFiles';

/** Streams the file at `uri` from disk to a signed link. Resolves to the HTTP status. */
export async function putFile(uri, { url, headers }, { signal, onProgress }) {
  const uploadTask = new File(uri).createUploadTask(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
  try {
    return (await uploadTask.uploadAsync()).status;
  } finally {
    uploadTask.release();
  }
}

/**
 * Downloads a link to the account file `key` and resolves to its URI. Android leaves a partial file
 * after a failure, so the download reaches `key` only once it is complete.
 */
export async function downloadFile({ url, name }, key) {
  const partialFile = new File(Paths.cache, uuid.v4());
  try {
    await File.downloadFileAsync(url, partialFile);
    return await storeAccountFile(key, { uri: partialFile.uri, name });
  } finally {
    deleteTemporaryFile(partialFile.uri);
  }
}
