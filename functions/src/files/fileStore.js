import { MINUTE_MS } from '@dasti/domain/durations';
import { assertFileSize } from '@dasti/domain/fileRules';
import { MAX_FILE_BYTES } from '@dasti/domain/limits';
import contentDisposition from 'content-disposition';

const LINK_TTL_MS = 5 * MINUTE_MS;

/**
 * A download returns the stored bytes, never a decompressed form of them. MD5 validates it because
 * it is native, while the SDK computes its default CRC32C in JavaScript.
 */
const DOWNLOAD_OPTIONS = { decompress: false, validation: 'md5' };

export function getIncomingKey(userId, uploadId) {
  return `incoming/${userId}/${uploadId}`;
}

export async function getBucketFile({ getBucket }, fileKey, options) {
  return (await getBucket()).file(fileKey, options);
}

async function signUrl(context, fileKey, config) {
  const file = await getBucketFile(context, fileKey);
  const now = context.clock.now();
  const expiresAt = now + LINK_TTL_MS;
  const [url] = await file.getSignedUrl({
    version: 'v4',
    accessibleAt: now,
    expires: expiresAt,
    ...config,
  });
  return { url, expiresAt };
}

/** The signed `headers` bind the upload to exactly `sizeBytes` and forbid overwriting. */
export async function createUploadLink(context, { fileKey, sizeBytes }) {
  const headers = {
    'x-goog-content-length-range': `${sizeBytes},${sizeBytes}`,
    'x-goog-if-generation-match': '0',
  };
  const link = await signUrl(context, fileKey, { action: 'write', extensionHeaders: headers });
  return { ...link, headers };
}

export async function createDownloadLink(context, { fileKey, name, mime }) {
  // The library's default fallback is Latin-1, which the bucket would send back as UTF-8.
  const asciiName = name.replace(/[^ -~]/g, '_');
  const link = await signUrl(context, fileKey, {
    action: 'read',
    responseType: mime,
    responseDisposition: contentDisposition(name, { fallback: asciiName }),
  });
  return { ...link, name, mime };
}

export async function saveFile(context, { fileKey, bytes, mime, metadata, preconditionOpts }) {
  const file = await getBucketFile(context, fileKey);
  await file.save(bytes, {
    contentType: mime,
    metadata: { metadata },
    preconditionOpts,
    resumable: false,
    validation: 'md5',
  });
}

export async function readFile(context, fileKey) {
  const file = await getBucketFile(context, fileKey);
  const [bytes] = await file.download(DOWNLOAD_OPTIONS);
  return bytes;
}

/**
 * Resolves to an unchecked object's `{ bytes, generation }`. Bytes past the size limit are read and
 * dropped, because ending a download early makes the SDK close every other request's socket.
 */
export async function readUpload(context, fileKey) {
  const stream = (await getBucketFile(context, fileKey)).createReadStream(DOWNLOAD_OPTIONS);
  let generation;
  stream.on('response', ({ headers }) => (generation = headers['x-goog-generation']));
  const chunks = [];
  let sizeBytes = 0;
  for await (const chunk of stream) {
    sizeBytes += chunk.length;
    if (sizeBytes <= MAX_FILE_BYTES) chunks.push(chunk);
  }
  assertFileSize(sizeBytes);
  if (!generation) throw new Error('The download response has no x-goog-generation header.');
  return { bytes: Buffer.concat(chunks), generation };
}

export async function copyFile(context, fromKey, toKey) {
  const file = await getBucketFile(context, fromKey);
  await file.copy(toKey);
}

export async function deleteFile(context, fileKey) {
  const file = await getBucketFile(context, fileKey);
  await file.delete({ ignoreNotFound: true });
}
