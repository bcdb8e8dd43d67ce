// An upload is `{ id, groupKey, name, mime, sizeBytes, uri, attachment, uploadedAt, status,
// percent, error }`. Its status goes preparing → queued → uploading → checking → uploaded, or ends
// in `failed` (a retry can succeed) or `refused` (the file itself is not acceptable).
import { FILE_ERRORS } from '@dasti/domain/errorCodes/file';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { OFFLINE_ERROR } from '../api/AppError';
import { uploadFile } from '../api/uploadFile';
import { useNetworkStore } from './network';
import { getServerNow } from './serverClock';
import { deleteKeptFile, saveUploadList } from './uploadStorage';

const MAX_CONCURRENT_UPLOADS = 3;

export const useUploadStore = create(() => ({ uploads: [] }));

/** Maps the ID of each running upload to its AbortController. */
const controllers = new Map();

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
  const keptUploads = findUploads((upload) => upload.groupKey === groupKey && upload.uri !== null);
  return saveUploadList(groupKey, keptUploads);
}

export async function refuseUpload(upload, error) {
  updateUpload(upload.id, { status: 'refused', error, uri: null });
  await saveUploadGroup(upload.groupKey);
  await deleteKeptFile(upload);
}

async function handleUploadError(upload, error) {
  const [callableStatus] = FILE_ERRORS[error.code] ?? [];
  if (callableStatus === 'invalid-argument') await refuseUpload(upload, error);
  else if (error === OFFLINE_ERROR) updateUpload(upload.id, { status: 'queued' });
  else updateUpload(upload.id, { status: 'failed', error });
}

async function runUpload(upload) {
  const { id, groupKey, sizeBytes } = upload;
  const controller = new AbortController();
  controllers.set(id, controller);
  updateUpload(id, { status: 'uploading', percent: 0, error: null });
  try {
    await uploadFile(upload, {
      signal: controller.signal,
      onProgress: (bytesSent) =>
        updateUpload(id, { percent: Math.floor((100 * bytesSent) / sizeBytes) }),
      onStored: () => updateUpload(id, { status: 'checking' }),
    });
    updateUpload(id, { status: 'uploaded', uploadedAt: getServerNow() });
    await saveUploadGroup(groupKey);
  } catch (error) {
    await handleUploadError(upload, error);
  }
  controllers.delete(id);
  startQueuedUploads();
}

export function startQueuedUploads() {
  if (!useNetworkStore.getState().isOnline) return;
  findUploads(({ id, status }) => status === 'queued' && !controllers.has(id))
    .slice(0, MAX_CONCURRENT_UPLOADS - controllers.size)
    .forEach(runUpload);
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
    controllers.get(id)?.abort();
    controllers.delete(id);
  }
  startQueuedUploads();
  await Promise.all(removedUploads.map(({ groupKey }) => saveUploadGroup(groupKey)));
  await Promise.all(removedUploads.map(deleteKeptFile));
}

function resumeUploads() {
  findUploads(({ status }) => status === 'failed').forEach(({ id }) => retryUpload(id));
  startQueuedUploads();
}

useNetworkStore.subscribe(({ isOnline }, previousState) => {
  if (isOnline && !previousState.isOnline) resumeUploads();
});

AppState.addEventListener('change', (appState) => {
  if (appState === 'active') resumeUploads();
});
