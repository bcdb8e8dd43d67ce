import { useCallback } from 'react';
import { watchPagedQuery } from '../../api/watchPagedQuery';
import { useLiveSource } from './useLiveSource';

export const DEFAULT_PAGE_SIZE = 20;
const NO_ITEMS = [];

/**
 * Watches the query `descriptor` page by page, or nothing when it is null. `persist` keeps a copy
 * for offline use: pass true, or a cache key when the descriptor changes from day to day.
 * `keepAlive: false` closes the listener without an idle timeout, for a query that seldom repeats.
 */
export function useLiveList(
  descriptor,
  { pageSize = DEFAULT_PAGE_SIZE, persist = false, keepAlive } = {},
) {
  // Callers build the descriptor during render, so its JSON is what identifies it.
  const queryJson = JSON.stringify({ descriptor, pageSize });
  const watch = useCallback(
    (client, observer) => watchPagedQuery(client, JSON.parse(queryJson), observer),
    [queryJson],
  );
  const key = descriptor ? `${descriptor.path}?${queryJson}` : null;
  const { data, ...list } = useLiveSource({ key, persist, watch, keepAlive });
  return { ...list, items: data ?? NO_ITEMS };
}
