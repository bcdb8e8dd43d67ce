import { hashKey, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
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

/**
 * Loads the result of a read-only command, or nothing when `input` is null, with the result shape of
 * `useLiveDocument`. A new `revision` repeats the command and a null one defers it. The last result
 * stays meanwhile.
 */
export function useCommandQuery(commandName, input = {}, { persist = false, revision } = {}) {
  const cacheKey = hashKey(['command', commandName, input]);

  const serverQuery = useQuery(
    {
      queryKey: [cacheKey, { revision }],
      enabled: input !== null && revision !== null,
      placeholderData: (previousEntry, previousQuery) =>
        previousQuery?.queryKey[0] === cacheKey ? previousEntry : undefined,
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
