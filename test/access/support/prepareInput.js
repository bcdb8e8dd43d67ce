import { randomUUID } from 'node:crypto';
import { createSampleJpeg } from '../../../dev/sampleFiles.js';
import { getIncomingKey, saveFile } from '../../../functions/src/files/fileStore.js';

/** Stands for the id of a new upload by the caller. */
export const UPLOAD = Symbol('UPLOAD');

const imageBytes = await createSampleJpeg();

/** Writes straight to the bucket, because some callers cannot get an upload link. */
export async function storeUpload(backend, user) {
  const uploadId = randomUUID();
  const fileKey = getIncomingKey(user?.id, uploadId);
  await saveFile(backend, { fileKey, bytes: imageBytes, mime: 'image/jpeg' });
  return uploadId;
}

export function listUploadFields(input) {
  return Object.keys(input).filter((field) => input[field] === UPLOAD);
}

export async function prepareInput(backend, row, { user, records }) {
  const input = row.buildInput(records);
  for (const part of [input, ...(input.uploads ?? [])]) {
    for (const field of listUploadFields(part)) part[field] = await storeUpload(backend, user);
  }
  return input;
}
