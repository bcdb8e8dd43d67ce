import { SECOND_MS } from '@dasti/domain/durations';
import pRetry from 'p-retry';
import { putFile } from '../device/fileTransfer';
import { probeNetwork, useNetworkStore } from '../store/network';
import { getServerNow } from '../store/serverClock';
import { AppError, isRetryableError, OFFLINE_ERROR } from './AppError';
import { requestUploadLink } from './uploadCommands';

const RETRY_OPTIONS = { retries: 3, minTimeout: SECOND_MS, factor: 2 };

/** Multiplied by the attempt number: a slow link reports no progress while its buffer drains. */
const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** 412 means that an earlier attempt stored the object and its reply was lost. */
const STORED_STATUSES = [200, 412];

/** The bucket answers an expired or invalid link with one of these. */
const LINK_REFUSED_STATUSES = [400, 403];

/** Resolves to the HTTP status, or to null when the request failed, stalled or was aborted. */
async function putWithStallTimeout(uri, link, { signal, onProgress, timeoutMs }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let stallTimer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    return await putFile(uri, link, {
      signal: controller.signal,
      onProgress(bytesSent) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, timeoutMs);
        onProgress(bytesSent);
      },
    });
  } catch {
    probeNetwork();
    return null;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}

export function isTransientUploadError(error) {
  return isRetryableError(error) || error.code === 'upload_missing';
}

/**
 * Stores `upload` in the bucket and, when it has an `attachment`, calls `attachFile`. A retry
 * repeats only the step that failed. Rejects with `OFFLINE_ERROR` when the network is down.
 */
export function uploadFile(upload, { signal, onProgress, attachFile }) {
  const { id: uploadId, uri, attachment } = upload;
  let link = null;
  let isStored = false;

  // p-retry's `signal` option calls `throwIfAborted`, which React Native's AbortSignal lacks.
  function assertNotAborted() {
    if (signal.aborted) throw new Error(`Upload ${uploadId} was aborted.`);
  }

  async function storeFile(timeoutMs) {
    if (!link || getServerNow() >= link.expiresAt) link = await requestUploadLink(upload);
    assertNotAborted();
    const status = await putWithStallTimeout(uri, link, { signal, onProgress, timeoutMs });
    if (LINK_REFUSED_STATUSES.includes(status)) link = null;
    if (!STORED_STATUSES.includes(status)) throw new AppError('unreachable');
  }

  async function runAttempt(attemptNumber) {
    assertNotAborted();
    if (!useNetworkStore.getState().isOnline) throw OFFLINE_ERROR;
    if (!isStored) await storeFile(attemptNumber * STALL_TIMEOUT_MS);
    isStored = true;
    if (attachment) await attachFile();
  }

  return pRetry(runAttempt, {
    ...RETRY_OPTIONS,
    shouldRetry: ({ error }) => isTransientUploadError(error),
    onFailedAttempt({ error }) {
      if (error.code === 'upload_missing') isStored = false;
    },
  });
}
