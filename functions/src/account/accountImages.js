import { DomainError } from '@dasti/domain/errors';
import { claimUpload } from '../files/claimUpload.js';

export function getAccountFilePrefix(userId) {
  return `users/${userId}/`;
}

function getIdImagePrefix(userId) {
  return `${getAccountFilePrefix(userId)}idImages/`;
}

/** Claims the upload `input[field]`. A refusal names `field`, because a form has several images. */
async function claimImage(context, { prefix, input, field }) {
  const uploadId = input[field];
  try {
    return await claimUpload(context, { uploadId, fileKey: prefix + uploadId, imagesOnly: true });
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    throw new DomainError(error.code, { ...error.details, field });
  }
}

export function claimIdImage(context, input, field) {
  return claimImage(context, { prefix: getIdImagePrefix(context.actor.id), input, field });
}

/** Resolves to null when `input[field]` is null. */
export async function claimPortrait(context, input, field) {
  if (input[field] === null) return null;
  const prefix = `${getAccountFilePrefix(context.actor.id)}portraits/`;
  return claimImage(context, { prefix, input, field });
}

/** Includes images that no record names: those claimed by a submission that was then refused. */
export async function listIdImageKeys({ getBucket, actor }) {
  const [files] = await (await getBucket()).getFiles({ prefix: getIdImagePrefix(actor.id) });
  return files.map((file) => file.name);
}

/** Enqueues the deletion of each of `fileKeys` that is not among `retainedFileKeys`. */
export function deleteReplacedImages(unit, fileKeys, retainedFileKeys) {
  const replacedFileKeys = fileKeys.filter((key) => key && !retainedFileKeys.includes(key));
  if (replacedFileKeys.length > 0) {
    unit.enqueueJob('files.deleteFiles', { fileKeys: [...new Set(replacedFileKeys)] });
  }
}
