import { MINUTE_MS } from '@dasti/domain/durations';
import contentDisposition from 'content-disposition';

const LINK_TTL_MS = 5 * MINUTE_MS;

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

/**
 * Returns the stored bytes, never a decompressed form of them. MD5 validates the transfer because
 * it is native, while the SDK computes its default CRC32C in JavaScript.
 */
export async function readFile(context, fileKey, { generation } = {}) {
  const file = await getBucketFile(context, fileKey, { generation });
  const [bytes] = await file.download({ decompress: false, validation: 'md5' });
  return bytes;
}

export async function copyFile(context, fromKey, toKey) {
  const file = await getBucketFile(context, fromKey);
  await file.copy(toKey);
}

export async function deleteFile(context, fileKey) {
  const file = await getBucketFile(context, fileKey);
  await file.delete({ ignoreNotFound: true });
}
