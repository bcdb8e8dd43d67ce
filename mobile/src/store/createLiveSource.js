import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { getConnection } from './environment';
import {
  isAppendBeyondCache,
  readCacheEntry,
  removeCacheEntry,
  waitForCacheReads,
  writeCacheEntry,
} from './offlineCache';
import { getServerNow } from './serverClock';

export const INITIAL_SOURCE_STATE = {
  status: 'loading',
  data: null,
  error: null,
  hasMore: false,
  /** When the server last confirmed `data`. */
  cachedAt: null,
  /** False while `data` is the device's copy. */
  isLive: false,
  isCacheChecked: false,
  isRefreshing: false,
};

/**
 * One document or query: its cached copy at once, and then the server's snapshots.
 * `watch(client, observer)` returns `{ stop, loadMore? }`.
 */
export function createLiveSource(watch) {
  const store = createStore(() => INITIAL_SOURCE_STATE);
  let cacheKey = null;
  let currentRun = null;

  function saveCopy() {
    const { data, hasMore, cachedAt } = store.getState();
    if (cacheKey) writeCacheEntry(cacheKey, { data, hasMore, cachedAt });
  }

  /** Shows `copy` unless the source has newer data, or may not be read. */
  function offerCopy(copy) {
    const { cachedAt, isLive, status } = store.getState();
    if (!copy || isLive || status === 'denied') return;
    if (cachedAt === null || copy.cachedAt > cachedAt) store.setState({ ...copy, status: 'ready' });
  }

  async function restoreCopy() {
    if (cacheKey) offerCopy(await readCacheEntry(cacheKey));
    store.setState({ isCacheChecked: true });
  }

  function handleData({ data, hasMore = false, hasPendingWrites }) {
    const previousData = store.getState().data;
    const nextData = replaceEqualDeep(previousData, data);
    store.setState({
      status: 'ready',
      data: nextData,
      error: null,
      hasMore,
      cachedAt: getServerNow(),
      isLive: true,
      isRefreshing: false,
    });
    if (!hasPendingWrites && !isAppendBeyondCache(previousData, nextData)) saveCopy();
  }

  /** Only a denial discards data. After any other failure the last good data stays. */
  function handleError(error) {
    if (error.code === 'forbidden') {
      store.setState({ ...INITIAL_SOURCE_STATE, status: 'denied', error });
      if (cacheKey) removeCacheEntry(cacheKey);
      return;
    }
    store.setState({ status: 'error', error, isLive: false, isRefreshing: false });
  }

  function stop() {
    currentRun?.watcher?.stop();
    currentRun = null;
  }

  async function start() {
    stop();
    const run = { watcher: null };
    currentRun = run;
    try {
      await restoreCopy();
      await waitForCacheReads();
      const client = await getConnection().loadFirestoreClient();
      if (currentRun !== run) return;
      run.watcher = watch(client, { onData: handleData, onError: handleError });
    } catch (error) {
      if (currentRun === run) handleError(error);
    }
  }

  return {
    store,
    start,
    stop,
    offerCopy,
    loadMore: () => currentRun?.watcher?.loadMore(),

    enableCache(key) {
      if (cacheKey) return;
      cacheKey = key;
      if (store.getState().isLive) saveCopy();
    },

    refresh() {
      const hasData = store.getState().cachedAt !== null;
      store.setState(hasData ? { isRefreshing: true } : INITIAL_SOURCE_STATE);
      start();
    },
  };
}
