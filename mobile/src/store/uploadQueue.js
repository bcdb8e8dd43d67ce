// An upload is `{ id, groupKey, name, mime, sizeBytes, uri, attachment, uploadedAt, status,
// percent, error }`. Its status goes preparing → queued → uploading → checking → uploaded, or ends
// in `failed` (a retry can succeed) or `refused` (the file itself is not acceptable).
import { FILE_ERRORS } from '@dasti/domain/errorCodes/file';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { OFFLINE_ERROR } from '../api/AppError';
import { isTransientUploadError, uploadFile } from '../api/uploadFile';
import { useNetworkStore } from './network';
import { getServerNow } from './serverClock';
import { deleteStoredFile, saveUploadList } from './uploadStorage';

const MAX_CONCURRENT_UPLOADS = 3;

export const useUploadStore = create(() => ({ uploads: [] }));

/** Maps the ID of each running upload to its `{ controller, completion }`. */
const runs = new Map();

export function findUploads(isMatch) {
  return useUploadStore.getState().uploads.filter(isMatch);
}

export function appendUploads(newUploads) {
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
}

export function updateUpload(uploadId, changes) {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
  }));
}

export function saveUploadGroup(groupKey) {
  const storedUploads = findUploads(
    (upload) => upload.groupKey === groupKey && upload.uri !== null,
  );
  return saveUploadList(groupKey, storedUploads);
}

/** Applies `changes` to an upload that no longer needs its file on the device. */
async function finishUpload(upload, changes) {
  updateUpload(upload.id, { ...changes, uri: null });
  await saveUploadGroup(upload.groupKey);
  await deleteStoredFile(upload);
}

export function refuseUpload(upload, error) {
  return finishUpload(upload, { status: 'refused', error });
}

/** A form's file stays on the device until the form is submitted. An attached document does not. */
function handleUploadSuccess(upload) {
  const changes = { status: 'uploaded', uploadedAt: getServerNow() };
  if (upload.attachment) return finishUpload(upload, changes);
  updateUpload(upload.id, changes);
  return saveUploadGroup(upload.groupKey);
}

async function handleUploadError(upload, error) {
  const [callableStatus] = FILE_ERRORS[error.code] ?? [];
  if (callableStatus === 'invalid-argument') await refuseUpload(upload, error);
  else if (error === OFFLINE_ERROR) updateUpload(upload.id, { status: 'queued' });
  else updateUpload(upload.id, { status: 'failed', error });
}

async function runUpload(upload, { signal, earlierRuns }) {
  const { id, sizeBytes } = upload;
  updateUpload(id, { status: 'uploading', percent: 0, error: null });
  try {
    await uploadFile(upload, {
      signal,
      onProgress: (bytesSent) =>
        updateUpload(id, { percent: Math.floor((100 * bytesSent) / sizeBytes) }),
      // Documents are attached in the order in which they were picked, since pages print in it.
      async beforeAttach() {
        await Promise.all(earlierRuns.map(({ completion }) => completion));
        updateUpload(id, { status: 'checking' });
      },
    });
    await handleUploadSuccess(upload);
  } catch (error) {
    await handleUploadError(upload, error);
  }
  runs.delete(id);
  startQueuedUploads();
}

function startUpload(upload) {
  const controller = new AbortController();
  const earlierRuns = [...runs.values()];
  const completion = runUpload(upload, { signal: controller.signal, earlierRuns });
  runs.set(upload.id, { controller, completion });
}

export function startQueuedUploads() {
  if (!useNetworkStore.getState().isOnline) return;
  findUploads(({ id, status }) => status === 'queued' && !runs.has(id))
    .slice(0, MAX_CONCURRENT_UPLOADS - runs.size)
    .forEach(startUpload);
}

export function retryUpload(uploadId) {
  updateUpload(uploadId, { status: 'queued', error: null });
  startQueuedUploads();
}

/** Cancels the matching uploads and deletes their files from the device. */
export async function removeUploads(isMatch) {
  const removedUploads = findUploads(isMatch);
  if (removedUploads.length === 0) return;
  useUploadStore.setState({ uploads: findUploads((upload) => !isMatch(upload)) });
  for (const { id } of removedUploads) {
    runs.get(id)?.controller.abort();
    runs.delete(id);
  }
  startQueuedUploads();
  await Promise.all(removedUploads.map(({ groupKey }) => saveUploadGroup(groupKey)));
  await Promise.all(removedUploads.map(deleteStoredFile));
}

function resumeUploads() {
  const isResumable = ({ status, error }) => status === 'failed' && isTransientUploadError(error);
  findUploads(isResumable).forEach(({ id }) => retryUpload(id));
  startQueuedUploads();
}

useNetworkStore.subscribe(({ isOnline }, previousState) => {
  if (isOnline && !previousState.isOnline) resumeUploads();
});

AppState.addEventListener('change', (appState) => {
  if (appState === 'active') resumeUploads();
});
