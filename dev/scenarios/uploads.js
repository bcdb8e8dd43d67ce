import { randomUUID } from 'node:crypto';
import { createSampleJpeg } from '../sampleFiles.js';

/** Sends `bytes` through a function-issued link, as the app does, and returns the uploadId. */
export async function uploadFile(backend, user, bytes) {
  const uploadId = randomUUID();
  const { url, headers } = await backend.call(user, 'files.requestUpload', {
    uploadId,
    sizeBytes: bytes.length,
  });
  const response = await fetch(url, { method: 'PUT', headers, body: bytes });
  if (!response.ok) throw new Error(`Upload ${uploadId} failed with status ${response.status}.`);
  return uploadId;
}

export async function uploadImage(backend, user, text) {
  return uploadFile(backend, user, await createSampleJpeg({ text }));
}
