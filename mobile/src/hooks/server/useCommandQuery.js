import { hashKey, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { OFFLINE_ERROR } from '../../api/AppError';
import { callCommand } from '../../api/commands';
import { probeNetwork } from '../../store/network';
import { readCacheEntry, writeCacheEntry } from '../../store/offlineCache';
import { queryClient } from '../../store/queryClient';
import { getServerNow } from '../../store/serverClock';

function getStatus({ entry, error }) {
  if (error) return 'error';
  return entry ? 'ready' : 'loading';
}

/** Invalidation alone would reuse a first request that is still in flight. */
function invalidateQuery(queryKey) {
  queryClient.cancelQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey });
}

/**
 * Loads the result of a read-only command, or nothing when `input` is null, with the result shape of
 * `useLiveDocument`. While `isDeferred`, it sends no request and returns the last result. A new
 * `revision`, which is any string, repeats the command.
 */
export function useCommandQuery(commandName, input = {}, options = {}) {
  const { persist = false, isDeferred = false, revision } = options;
  const cacheKey = hashKey(['command', commandName, input]);

  // This effect precedes those of `useQuery`, so the end of a deferral causes only one request.
  useEffect(() => {
    if (revision && !isDeferred) invalidateQuery([cacheKey]);
  }, [cacheKey, isDeferred, revision]);

  const serverQuery = useQuery(
    {
      queryKey: [cacheKey],
      enabled: input !== null && !isDeferred,
      async queryFn() {
        const entry = { data: await callCommand(commandName, input), cachedAt: getServerNow() };
        if (persist) writeCacheEntry(cacheKey, entry);
        return entry;
      },
    },
    queryClient,
  );
  const cacheQuery = useQuery(
    {
      queryKey: ['offlineCache', cacheKey],
      queryFn: () => readCacheEntry(cacheKey),
      enabled: input !== null && persist && !serverQuery.data,
      networkMode: 'always',
    },
    queryClient,
  );

  const { refetch } = serverQuery;
  const retry = useCallback(() => {
    probeNetwork();
    refetch();
  }, [refetch]);

  const entry = serverQuery.data ?? cacheQuery.data;
  const isUnavailable = !entry && serverQuery.isPaused && !cacheQuery.isLoading;
  const error = isUnavailable ? OFFLINE_ERROR : serverQuery.error;

  return {
    data: entry?.data ?? null,
    status: getStatus({ entry, error }),
    error,
    cachedAt: entry?.cachedAt ?? null,
    isRefreshing: serverQuery.isRefetching,
    retry,
  };
}
