import { SECOND_MS } from '@dasti/domain/durations';
import { INITIAL_SOURCE_STATE, createLiveSource } from './createLiveSource';

/** A listener outlives its last subscriber briefly, so returning to a screen costs no reads. */
export const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
export const MAX_IDLE_SOURCE_COUNT = 12;

/** Maps a key to `{ source, subscriberCount, idleTimer }`. Equal queries share one listener. */
const entries = new Map();

function removeEntry(key) {
  const { source, idleTimer } = entries.get(key);
  clearTimeout(idleTimer);
  source.stop();
  entries.delete(key);
}

function getIdleKeys() {
  return [...entries.keys()].filter((key) => entries.get(key).subscriberCount === 0);
}

function scheduleRemoval(key) {
  entries.get(key).idleTimer = setTimeout(() => removeEntry(key), IDLE_TIMEOUT_MS);
  const idleKeys = getIdleKeys();
  if (idleKeys.length > MAX_IDLE_SOURCE_COUNT) removeEntry(idleKeys[0]);
}

/** Lets a row of a loaded list open at once, also offline and if it was never opened before. */
function findCopyInLists(documentPath) {
  for (const [key, { source }] of entries) {
    const { data, cachedAt } = source.store.getState();
    if (!Array.isArray(data)) continue;
    const [collectionPath] = key.split('?');
    const record = data.find(({ id }) => `${collectionPath}/${id}` === documentPath);
    if (record) return { data: record, cachedAt };
  }
  return null;
}

export function findLiveSource(key) {
  return entries.get(key)?.source;
}

/**
 * `key` starts with the Firestore path. Without `keepAlive`, the listener closes as soon as it has
 * no subscriber. Returns a function that unsubscribes.
 */
export function subscribeToLiveSource({ key, cacheKey, watch, keepAlive = true }, onChange) {
  const isNew = !entries.has(key);
  if (isNew) entries.set(key, { source: createLiveSource(watch), subscriberCount: 0 });
  const entry = entries.get(key);
  const { source } = entry;

  clearTimeout(entry.idleTimer);
  entry.subscriberCount += 1;
  const unsubscribe = source.store.subscribe(onChange);
  if (cacheKey) source.enableCache(cacheKey);
  if (cacheKey && isNew) source.offerCopy(findCopyInLists(key));
  if (isNew || source.store.getState().error) source.start();

  return () => {
    unsubscribe();
    entry.subscriberCount -= 1;
    if (entry.subscriberCount > 0 || entries.get(key) !== entry) return;
    // A failed listener is closed already, and its error would mislead the next subscriber.
    if (!keepAlive || source.store.getState().error) removeEntry(key);
    else scheduleRemoval(key);
  };
}

/** Firestore reconnects a healthy listener by itself, but never restarts one that failed. */
export function restartFailedLiveSources() {
  for (const { source } of entries.values()) {
    if (source.store.getState().error) source.start();
  }
}

/** Discards the data of the matching sources. Those still in use load it from the server again. */
export function resetLiveSources(isMatch) {
  for (const [key, { source, subscriberCount }] of entries) {
    if (!isMatch(key)) continue;
    if (subscriberCount === 0) {
      removeEntry(key);
    } else if (source.store.getState().status !== 'denied') {
      source.store.setState(INITIAL_SOURCE_STATE);
      source.start();
    }
  }
}

export function closeIdleLiveSources() {
  getIdleKeys().forEach(removeEntry);
}

export function closeLiveSources() {
  [...entries.keys()].forEach(removeEntry);
}
