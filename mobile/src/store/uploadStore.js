// Uploads are grouped by the field or list that shows them. A `groupKey` that belongs to a task
// contains the task's ID, so the group is wiped with that task.
import { DAY_MS } from '@dasti/domain/durations';
import { FILE_ERRORS } from '@dasti/domain/errorCodes/file';
import { ensureFileExtension, JPEG_MIME, MAX_FILE_NAME_LENGTH } from '@dasti/domain/fileRules';
import { toIstDate, toIstTime } from '@dasti/domain/istDates';
import uuid from 'react-native-uuid';
import { AppError } from '../api/AppError';
import { deleteTemporaryFile } from '../device/temporaryFiles';
import { i18n } from '../i18n/i18n';
import { logStorageError } from './deviceStorage';
import { getServerNow } from './serverClock';
import {
  appendUploads,
  findUploads,
  MAX_CONCURRENT_UPLOADS,
  refuseUpload,
  removeUploads,
  saveUploadGroup,
  startQueuedUploads,
  updateUpload,
} from './uploadQueue';
import { deleteStoredFile, storePickedFile, loadUploadList } from './uploadStorage';
import { addWipeHandler } from './wipe';

/** An older upload is sent again, well before the sweep can have deleted it from the bucket. */
const UPLOAD_REUSE_MS = 7 * DAY_MS;

/** Maps a group's key to the promise of its one restoration. */
const restorations = new Map();

function getUploadName({ name, isPhoto }) {
  const now = getServerNow();
  const timestamp = `${toIstDate(now)} ${toIstTime(now).replace(':', '.')}`;
  const pickedName = name ?? i18n.t('files:unnamedFile', { timestamp });
  const fullName = isPhoto ? ensureFileExtension(pickedName, JPEG_MIME) : pickedName;
  return fullName.slice(-MAX_FILE_NAME_LENGTH);
}

function createUpload(groupKey, pickedFile, fields) {
  const name = getUploadName(pickedFile);
  return { id: uuid.v4(), groupKey, name, uri: null, uploadedAt: null, ...fields };
}

async function prepareUpload(upload, pickedFile) {
  try {
    const storedFile = await storePickedFile(upload, pickedFile);
    const wasRemoved = findUploads(({ id }) => id === upload.id).length === 0;
    if (wasRemoved) return await deleteStoredFile(upload);
    updateUpload(upload.id, { ...storedFile, status: 'queued' });
    await saveUploadGroup(upload.groupKey);
  } catch (cause) {
    const error = cause.code in FILE_ERRORS ? cause : new AppError('file_unreadable', { cause });
    await refuseUpload(upload, error);
  }
}

/** `attachment` is `{ taskId, replacesDocumentId }` for files that become a task's documents. */
export async function addUploads(groupKey, pickedFiles, attachment = null) {
  const uploads = pickedFiles.map((pickedFile) =>
    createUpload(groupKey, pickedFile, { status: 'preparing', attachment }),
  );
  appendUploads(uploads);
  // One at a time, because a decoded photo takes tens of megabytes.
  for (const [index, upload] of uploads.entries()) {
    await prepareUpload(upload, pickedFiles[index]);
    // The first files start together, so that they share their requests.
    if (index + 1 >= Math.min(uploads.length, MAX_CONCURRENT_UPLOADS)) startQueuedUploads();
  }
}

/** Lists `pickedFiles` as refused with `error`, without reading or sending them. */
export function addRefusedUploads(groupKey, pickedFiles, error) {
  const fields = { status: 'refused', error };
  appendUploads(pickedFiles.map((pickedFile) => createUpload(groupKey, pickedFile, fields)));
  pickedFiles.forEach(({ uri }) => deleteTemporaryFile(uri));
}

async function loadUploadGroup(groupKey) {
  const uploads = (await loadUploadList(groupKey)).map((upload) => {
    const { uploadedAt } = upload;
    const isReusable = uploadedAt !== null && getServerNow() < uploadedAt + UPLOAD_REUSE_MS;
    return { ...upload, status: isReusable ? 'uploaded' : 'queued' };
  });
  appendUploads(uploads);
  startQueuedUploads();
}

/** Loads and resumes the uploads that an earlier run of the app left in `groupKey`. */
export function restoreUploadGroup(groupKey) {
  if (!restorations.has(groupKey)) {
    restorations.set(groupKey, loadUploadGroup(groupKey).catch(logStorageError));
  }
  return restorations.get(groupKey);
}

export async function discardUpload({ id, groupKey }) {
  await restoreUploadGroup(groupKey);
  await removeUploads((upload) => upload.id === id);
}

/** Cancels and deletes all that the field or list `groupKey` keeps on the device. */
export async function discardUploadGroup(groupKey) {
  await restoreUploadGroup(groupKey);
  await removeUploads((upload) => upload.groupKey === groupKey);
}

addWipeHandler(({ taskId }) => removeUploads(({ groupKey }) => groupKey.includes(taskId ?? '')));
