import { MINUTE_MS, SECOND_MS } from '@dasti/domain/durations';
import { MAX_FILE_BYTES } from '@dasti/domain/limits';
import { File } from 'expo-file-system';
import { AppError } from '../api/AppError';
import { createCacheFile, mockNativeUploads } from '../testing/setUpFileMocks';
import { setUpTestApp } from '../testing/setUpTestApp';
import { useNetworkStore } from './network';
import { findUploads, retryUpload } from './uploadQueue';
import { loadUploadList } from './uploadStorage';
import { addUploads, discardUpload } from './uploadStore';
import { wipeAccountData, wipeTaskData } from './wipe';

const GROUP_KEY = 'documents/task-1';
const LINK_HEADERS = { 'x-goog-if-generation-match': '0' };

const requestUploads = jest.fn();
const attachDocuments = jest.fn();
let requests;

const getUploads = () => findUploads(() => true);
const getStatuses = () => getUploads().map(({ status }) => status);
const getUploadIds = () => getUploads().map(({ id }) => id);
const getAttachedBatches = () =>
  attachDocuments.mock.calls.map(([{ uploads }]) => uploads.map(({ uploadId }) => uploadId));
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function addFiles({ count = 1, sizeBytes = 1000 } = {}) {
  const files = Array.from({ length: count }, () => ({
    uri: createCacheFile(sizeBytes),
    name: 'Plaint.pdf',
    mime: 'application/pdf',
  }));
  await addUploads(GROUP_KEY, files, { taskId: 'task-1', replacesDocumentId: null });
  await advanceTime();
}

async function respondToLastRequest(status, { thenWaitMs } = {}) {
  requests.at(-1).respond(status);
  await advanceTime(thenWaitMs);
}

async function exhaustRetries() {
  for (const thenWaitMs of [1000, 2000, 4000, 0]) await respondToLastRequest(503, { thenWaitMs });
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = mockNativeUploads();
  let linkCount = 0;
  requestUploads.mockImplementation(async ({ uploads }) => ({
    links: uploads.map(() => ({
      url: `http://127.0.0.1/link-${(linkCount += 1)}`,
      headers: LINK_HEADERS,
      expiresAt: Date.now() + 5 * MINUTE_MS,
    })),
  }));
  setUpTestApp().firebaseClient.callFunction.mockImplementation(async (_name, data) => {
    const runCommand = data.command === 'files.requestUploads' ? requestUploads : attachDocuments;
    return { ...(await runCommand(data)), serverTime: Date.now() };
  });
});

afterEach(() => jest.clearAllTimers());

test('streams the kept file with the signed headers, then attaches it', async () => {
  await addFiles();
  const [{ id, uri }] = getUploads();
  await respondToLastRequest(200);

  expect(requests).toMatchObject([{ uri, options: { httpMethod: 'PUT', headers: LINK_HEADERS } }]);
  expect(attachDocuments.mock.calls).toMatchObject([
    [{ taskId: 'task-1', uploads: [{ uploadId: id, name: 'Plaint.pdf' }] }],
  ]);
});

test('an attached document is deleted from the device', async () => {
  await addFiles();
  await respondToLastRequest(200);
  expect(new File(requests[0].uri).exists).toBe(false);
});

test('attaches files in the order in which they were picked', async () => {
  await addFiles({ count: 2 });
  await respondToLastRequest(200);
  requests[0].respond(200);
  await advanceTime();

  expect(getAttachedBatches().flat()).toEqual(getUploadIds());
});

test('files that are picked together get their own links from one request', async () => {
  await addFiles({ count: 3 });

  expect(requestUploads).toHaveBeenCalledTimes(1);
  expect(requests.map(({ url }) => url.at(-1))).toEqual(['1', '2', '3']);
});

test('files that are stored within 500 ms are attached by one request', async () => {
  await addFiles({ count: 2 });
  requests[0].respond(200);
  await advanceTime(499);
  await respondToLastRequest(200, { thenWaitMs: 1 });

  expect(getAttachedBatches()).toEqual([getUploadIds()]);
  expect(getStatuses()).toEqual(['uploaded', 'uploaded']);
});

test('a batch ends before a file that is still being sent', async () => {
  await addFiles({ count: 3 });
  requests[0].respond(200);
  await respondToLastRequest(200, { thenWaitMs: SECOND_MS });

  expect(getAttachedBatches()).toEqual([getUploadIds().slice(0, 1)]);
});

test('a refused file does not fail the other files of its batch', async () => {
  const refusal = new AppError('pdf_damaged');
  attachDocuments
    .mockRejectedValueOnce(refusal)
    .mockResolvedValueOnce({})
    .mockRejectedValueOnce(refusal);
  await addFiles({ count: 2 });
  requests[0].respond(200);
  await respondToLastRequest(200, { thenWaitMs: SECOND_MS });

  expect(getStatuses()).toEqual(['uploaded', 'refused']);
});

test('reports progress', async () => {
  await addFiles();
  requests[0].emitProgress(425);
  expect(getUploads()).toMatchObject([{ status: 'uploading', percent: 42 }]);
});

test('runs three uploads at a time', async () => {
  await addFiles({ count: 5 });
  requests[0].respond(200);
  await advanceTime(SECOND_MS);
  expect(getStatuses()).toEqual(['uploaded', 'uploading', 'uploading', 'uploading', 'queued']);
});

test.each([
  [0, 'file_empty'],
  [MAX_FILE_BYTES + 1, 'file_too_large'],
])('refuses %i bytes without a request', async (sizeBytes, code) => {
  await addFiles({ sizeBytes });
  expect(getUploads()).toMatchObject([{ status: 'refused', error: { code } }]);
  expect(requestUploads).not.toHaveBeenCalled();
});

test('retries after 1, 2 and 4 seconds, then fails', async () => {
  await addFiles();
  for (const [retryIndex, delayMs] of [1000, 2000, 4000].entries()) {
    await respondToLastRequest(503, { thenWaitMs: delayMs - 1 });
    expect(requests).toHaveLength(retryIndex + 1);
    await advanceTime(1);
  }
  await respondToLastRequest(503, { thenWaitMs: MINUTE_MS });

  expect(requests).toHaveLength(4);
  expect(getStatuses()).toEqual(['failed']);
});

test('a manual retry keeps the upload ID', async () => {
  await addFiles();
  await exhaustRetries();
  const [{ id }] = getUploads();
  retryUpload(id);
  await advanceTime();

  expect(requestUploads.mock.calls).toMatchObject(Array(2).fill([{ uploads: [{ uploadId: id }] }]));
});

test('treats 412 as already stored', async () => {
  await addFiles();
  await respondToLastRequest(412);
  expect(getStatuses()).toEqual(['uploaded']);
});

test.each([
  [503, 'http://127.0.0.1/link-1'],
  [400, 'http://127.0.0.1/link-2'],
])('after status %i the retry uses %s', async (status, expectedUrl) => {
  await addFiles();
  await respondToLastRequest(status, { thenWaitMs: SECOND_MS });
  expect(requests[1].url).toBe(expectedUrl);
});

test('renews a link that expired during the failed attempt', async () => {
  await addFiles();
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await respondToLastRequest(503, { thenWaitMs: SECOND_MS });
  expect(requests[1].url).toBe('http://127.0.0.1/link-2');
});

test('restarts a request 30 seconds after its last progress', async () => {
  await addFiles();
  await advanceTime(29 * SECOND_MS);
  requests[0].emitProgress(1);
  await advanceTime(29 * SECOND_MS);
  expect(requests[0].isAborted()).toBe(false);

  await advanceTime(2 * SECOND_MS);
  expect(requests[0].isAborted()).toBe(true);
  expect(requests).toHaveLength(2);
});

test('a lost attach reply repeats the command, not the transfer', async () => {
  attachDocuments.mockRejectedValueOnce(new AppError('unreachable'));
  await addFiles();
  await respondToLastRequest(200, { thenWaitMs: SECOND_MS });

  expect(attachDocuments).toHaveBeenCalledTimes(2);
  expect(requests).toHaveLength(1);
});

test('a file that the server refuses is neither retried nor kept', async () => {
  attachDocuments.mockRejectedValueOnce(new AppError('pdf_damaged'));
  await addFiles();
  await respondToLastRequest(200, { thenWaitMs: MINUTE_MS });

  expect(getUploads()).toMatchObject([{ status: 'refused', error: { code: 'pdf_damaged' } }]);
  expect(new File(requests[0].uri).exists).toBe(false);
});

test('cancelling stops the request and attaches nothing', async () => {
  await addFiles();
  await discardUpload(getUploads()[0]);
  await advanceTime(MINUTE_MS);

  expect(requests).toHaveLength(1);
  expect(requests[0].isAborted()).toBe(true);
  expect(attachDocuments).not.toHaveBeenCalled();
});

test('an upload waits while offline and resumes on reconnecting', async () => {
  await addFiles();
  useNetworkStore.setState({ isOnline: false });
  requests[0].fail();
  await advanceTime(MINUTE_MS);
  expect(getStatuses()).toEqual(['queued']);

  useNetworkStore.setState({ isOnline: true });
  await advanceTime();
  expect(requests).toHaveLength(2);
});

test('a failed upload resumes on reconnecting', async () => {
  await addFiles();
  await exhaustRetries();
  useNetworkStore.setState({ isOnline: false });
  useNetworkStore.setState({ isOnline: true });

  expect(getStatuses()).toEqual(['uploading']);
});

test.each([
  ['the account', wipeAccountData],
  ['its task', () => wipeTaskData('task-1')],
])('wiping %s cancels an upload and deletes its file', async (_scope, wipeData) => {
  await addFiles();
  await wipeData();

  expect(getUploads()).toEqual([]);
  expect(requests[0].isAborted()).toBe(true);
  expect(new File(requests[0].uri).exists).toBe(false);
});

test('wiping another task leaves the upload', async () => {
  await addFiles();
  await wipeTaskData('task-2');
  expect(await loadUploadList(GROUP_KEY)).toMatchObject([{ name: 'Plaint.pdf' }]);
});

test('another account does not find the kept upload', async () => {
  await addFiles();
  setUpTestApp({ user: { id: 'user-2' } });
  expect(await loadUploadList(GROUP_KEY)).toEqual([]);
});
