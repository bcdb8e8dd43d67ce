// An upload is `{ id, groupKey, name, mime, sizeBytes, uri, attachment, uploadedAt, status,
// percent, error }`. Its status goes preparing → queued → uploading → checking → uploaded, or ends
// in `failed` (a retry can succeed) or `refused` (the file itself is not acceptable).
import { FILE_ERRORS } from '@dasti/domain/errorCodes/file';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { OFFLINE_ERROR } from '../api/AppError';
import { attachDocuments } from '../api/uploadCommands';
import { isTransientUploadError, uploadFile } from '../api/uploadFile';
import { useNetworkStore } from './network';
import { getServerNow } from './serverClock';
import { deleteStoredFile, saveUploadList } from './uploadStorage';

export const MAX_CONCURRENT_UPLOADS = 3;

/** How long a stored document waits for the other transfers, to be attached with them. */
const ATTACH_BATCH_DELAY_MS = 500;

export const useUploadStore = create(() => ({ uploads: [] }));

/** Maps each running upload's ID to `{ upload, controller, completion, isStored, isAttached }`. */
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

/** The oldest runs, up to the first that is not a stored document of the task `taskId`. */
function listAttachableRuns(taskId) {
  const allRuns = [...runs.values()];
  const endIndex = allRuns.findIndex(
    (run) => !run.isStored || run.upload.attachment.taskId !== taskId,
  );
  return endIndex === -1 ? allRuns : allRuns.slice(0, endIndex);
}

async function attachBatch(batch) {
  batch.forEach(({ upload }) => updateUpload(upload.id, { status: 'checking' }));
  try {
    await attachDocuments(batch.map(({ upload }) => upload));
    for (const run of batch) run.isAttached = true;
  } catch (error) {
    if (batch.length === 1) throw error;
    // The error can be about a later file, which gets it again in its own turn.
    await attachBatch(batch.slice(0, 1));
  }
}

/** Documents are attached in the order in which they were picked, since pages print in it. */
async function attachInOrder(run, earlierRuns) {
  run.isStored = true;
  await Promise.all(earlierRuns.map(({ completion }) => completion));
  if (run.isAttached) return;
  if ([...runs.values()].some(({ isStored }) => !isStored)) {
    await new Promise((resolve) => setTimeout(resolve, ATTACH_BATCH_DELAY_MS));
  }
  if (run.controller.signal.aborted) throw new Error(`Upload ${run.upload.id} was aborted.`);
  await attachBatch(listAttachableRuns(run.upload.attachment.taskId));
}

async function runUpload(run, earlierRuns) {
  const { upload, controller } = run;
  const { id, sizeBytes } = upload;
  updateUpload(id, { status: 'uploading', percent: 0, error: null });
  try {
    await uploadFile(upload, {
      signal: controller.signal,
      onProgress: (bytesSent) =>
        updateUpload(id, { percent: Math.floor((100 * bytesSent) / sizeBytes) }),
      attachFile: () => attachInOrder(run, earlierRuns),
    });
    await handleUploadSuccess(upload);
  } catch (error) {
    await handleUploadError(upload, error);
  }
  runs.delete(id);
  startQueuedUploads();
}

function startUpload(upload) {
  const run = { upload, controller: new AbortController(), isStored: false, isAttached: false };
  run.completion = runUpload(run, [...runs.values()]);
  runs.set(upload.id, run);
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
