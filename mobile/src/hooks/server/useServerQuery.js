import { hashKey, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { OFFLINE_ERROR } from '../../api/AppError';
import { probeNetwork } from '../../store/network';
import { readCacheEntry, writeCacheEntry } from '../../store/offlineCache';
import { queryClient } from '../../store/queryClient';
import { getServerNow } from '../../store/serverClock';

function getStatus({ entry, error }) {
  if (error) return 'error';
  return entry ? 'ready' : 'loading';
}

/** A one-time server read, with the result shape of `useLiveDocument`. */
export function useServerQuery({ queryKey, fetchData, enabled, persist }) {
  const cacheKey = persist === true ? hashKey(queryKey) : persist;

  const serverQuery = useQuery(
    {
      queryKey,
      enabled,
      async queryFn() {
        const entry = { data: await fetchData(), cachedAt: getServerNow() };
        if (cacheKey) writeCacheEntry(cacheKey, entry);
        return entry;
      },
    },
    queryClient,
  );
  const cacheQuery = useQuery(
    {
      queryKey: ['offlineCache', cacheKey],
      queryFn: () => readCacheEntry(cacheKey),
      enabled: enabled && Boolean(cacheKey) && !serverQuery.data,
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
