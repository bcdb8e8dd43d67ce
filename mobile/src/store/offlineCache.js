import pLimit from 'p-limit';
import { accountStorage } from './accountStorage';
import { logStorageError } from './deviceStorage';

// Android cannot read back a value above about 2 MB, and caps the whole database at 6 MB.
// A UTF-16 code unit takes at most 3 bytes there.
export const MAX_ENTRY_LENGTH = 200_000;
export const MAX_TOTAL_LENGTH = 1_500_000;
export const MAX_ENTRY_COUNT = 400;

/** A list is serialized on each of its snapshots, which for thousands of rows would stall a scroll. */
const MAX_ROW_COUNT = 200;

const INDEX_KEY = 'cacheIndex';
const enqueueWrite = pLimit(1);
const pendingReads = new Set();

const getStorageKey = (key) => `cache/${key}`;

/** The index lists `{ key, length }` for every entry, most recently written first. */
async function readIndex() {
  return (await accountStorage.getItem(INDEX_KEY)) ?? [];
}

async function replaceIndexItem(key, replacementItems) {
  const otherItems = (await readIndex()).filter((item) => item.key !== key);
  const keptItems = [];
  let totalLength = 0;
  for (const item of [...replacementItems, ...otherItems]) {
    totalLength += item.length;
    if (totalLength <= MAX_TOTAL_LENGTH && keptItems.length < MAX_ENTRY_COUNT) keptItems.push(item);
    else await accountStorage.removeItem(getStorageKey(item.key));
  }
  await accountStorage.setItem(INDEX_KEY, keptItems);
}

/** Halves a list until its entry fits. Returns null for an oversized entry that is not a list. */
function truncateEntry(entry) {
  const isList = Array.isArray(entry.data);
  const hasTooManyRows = isList && entry.data.length > MAX_ROW_COUNT;
  const length = hasTooManyRows ? Infinity : JSON.stringify(entry).length;
  if (length <= MAX_ENTRY_LENGTH) return { entry, length };
  if (!isList) return null;
  const data = entry.data.slice(0, Math.floor(entry.data.length / 2));
  return truncateEntry({ ...entry, data, hasMore: true });
}

/** True when `data` only appends rows to `previousData`, beyond those that an entry keeps. */
export function isAppendBeyondCache(previousData, data) {
  return (
    previousData?.length > MAX_ROW_COUNT &&
    data.length > previousData.length &&
    data.slice(0, MAX_ROW_COUNT).every((row, index) => row === previousData[index])
  );
}

/** Resolves to `{ data, cachedAt, hasMore? }`, or to null when nothing is cached under `key`. */
export function readCacheEntry(key) {
  const read = accountStorage.getItem(getStorageKey(key));
  pendingReads.add(read);
  return read.finally(() => pendingReads.delete(read));
}

/** Evaluating Firebase blocks the JavaScript thread, so it waits for the first screen's copies. */
export function waitForCacheReads() {
  return Promise.all(pendingReads);
}

export function writeCacheEntry(key, entry) {
  return enqueueWrite(async () => {
    const truncated = truncateEntry(entry);
    if (!truncated) return;
    await replaceIndexItem(key, [{ key, length: truncated.length }]);
    await accountStorage.setItem(getStorageKey(key), truncated.entry);
  }).catch(logStorageError);
}

export function removeCacheEntry(key) {
  return enqueueWrite(async () => {
    await accountStorage.removeItem(getStorageKey(key));
    await replaceIndexItem(key, []);
  }).catch(logStorageError);
}

/** Removes the record `recordId` from every cached list, and each entry whose key names it. */
export function removeCachedRecord(recordId) {
  return enqueueWrite(async () => {
    for (const { key } of await readIndex()) {
      if (key.includes(recordId)) await accountStorage.removeItem(getStorageKey(key));
      const entry = await readCacheEntry(key);
      if (!Array.isArray(entry?.data)) continue;
      const data = entry.data.filter(({ id }) => id !== recordId);
      if (data.length === entry.data.length) continue;
      await accountStorage.setItem(getStorageKey(key), { ...entry, data });
    }
  });
}
