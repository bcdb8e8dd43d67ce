import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { OFFLINE_ERROR } from '../../api/AppError';
import { callCommand } from '../../api/commands';
import { queryClient } from '../../store/queryClient';

const LIST_STATUSES = { pending: 'loading', success: 'ready', error: 'error' };

/** Pages through `payouts.listOwed`, with the result shape of useLiveList. Reloads on focus. */
export function useOwedRunners() {
  const query = useInfiniteQuery(
    {
      queryKey: ['owedRunners'],
      queryFn: ({ pageParam }) => callCommand('payouts.listOwed', { cursor: pageParam }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      staleTime: 0,
      subscribed: useIsFocused(),
    },
    queryClient,
  );
  const runners = query.data?.pages.flatMap((page) => page.runners) ?? [];
  const isUnavailable = query.isPending && query.isPaused;

  return {
    items: runners.map((runner) => ({ id: runner.runnerId, ...runner })),
    status: isUnavailable ? 'error' : LIST_STATUSES[query.status],
    error: isUnavailable ? OFFLINE_ERROR : query.error,
    hasMore: query.hasNextPage,
    loadMore: () => query.fetchNextPage({ cancelRefetch: false }),
    refresh: () => query.refetch(),
    isRefreshing: query.isRefetching,
  };
}
