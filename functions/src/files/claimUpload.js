import { DomainError } from '@dasti/domain/errors';
import pLimit from 'p-limit';
import { describeError } from '../core/describeError.js';
import { deleteFile, getBucketFile, getIncomingKey, readUpload, saveFile } from './fileStore.js';

const HTTP_NOT_FOUND = 404;
const HTTP_PRECONDITION_FAILED = 412;

/** Bounds the number of files that one instance holds in memory. */
const limitInspections = pLimit(2);

async function inspectUpload(context, { incomingKey, imagesOnly }) {
  const [{ bytes, generation }, { inspectFile }] = await Promise.all([
    readUpload(context, incomingKey),
    import('./inspectFile.js'),
  ]);
  return { generation, sizeBytes: bytes.length, ...(await inspectFile(bytes, { imagesOnly })) };
}

/** The copy names the generation that was downloaded, so the checked bytes are the stored bytes. */
async function inspectAndCopy(context, { uploadId, fileKey, imagesOnly }) {
  const incomingKey = getIncomingKey(context.actor.id, uploadId);
  const { generation, sizeBytes, mime, pageCount, sha256, rewrittenBytes } = await limitInspections(
    () => inspectUpload(context, { incomingKey, imagesOnly }),
  );
  const metadata = { pageCount: String(pageCount), sha256 };
  const preconditionOpts = { ifGenerationMatch: 0 };
  if (rewrittenBytes) {
    await saveFile(context, { fileKey, bytes: rewrittenBytes, mime, metadata, preconditionOpts });
    return { fileKey, mime, sizeBytes: rewrittenBytes.length, pageCount, sha256 };
  }
  const source = await getBucketFile(context, incomingKey, { generation });
  await source.copy(fileKey, { contentType: mime, metadata, preconditionOpts });
  return { fileKey, mime, sizeBytes, pageCount, sha256 };
}

async function describeClaimedFile(context, fileKey) {
  const file = await getBucketFile(context, fileKey);
  try {
    const [{ contentType, size, metadata }] = await file.getMetadata();
    return {
      fileKey,
      mime: contentType,
      sizeBytes: Number(size),
      pageCount: Number(metadata.pageCount),
      sha256: metadata.sha256,
    };
  } catch (error) {
    throw error.code === HTTP_NOT_FOUND ? new DomainError('upload_missing') : error;
  }
}

/**
 * Checks the caller's upload and copies it to `fileKey`, which is never overwritten. When an
 * earlier or concurrent call already made the copy, the result describes that copy.
 */
export async function copyCheckedUpload(context, { uploadId, fileKey, imagesOnly }) {
  try {
    return await inspectAndCopy(context, { uploadId, fileKey, imagesOnly });
  } catch (error) {
    if (![HTTP_NOT_FOUND, HTTP_PRECONDITION_FAILED].includes(error.code)) throw error;
    return describeClaimedFile(context, fileKey);
  }
}

/** A failure is only logged, because the file is already copied and the sweep deletes stray uploads. */
export async function deleteUpload(context, uploadId) {
  try {
    await deleteFile(context, getIncomingKey(context.actor.id, uploadId));
  } catch (error) {
    context.logger.warn('Upload deletion failed', { error: describeError(error) });
  }
}

/**
 * Moves the caller's checked upload to `fileKey`. It is idempotent only for a `fileKey` that is
 * derived from `uploadId`, because the upload itself is gone after the first call.
 */
export async function claimUpload(context, { uploadId, fileKey, imagesOnly }) {
  const claimedFile = await copyCheckedUpload(context, { uploadId, fileKey, imagesOnly });
  await deleteUpload(context, uploadId);
  return claimedFile;
}
