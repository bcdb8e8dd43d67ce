import { countDocuments } from '../api/documents';
import { useServerQuery } from './useServerQuery';

/** Counts the documents that match `descriptor`, up to MAX_PAGE_SIZE. `data` is the count. */
export function useCount(descriptor, { persist = false } = {}) {
  return useServerQuery({
    queryKey: ['count', descriptor],
    fetchData: () => countDocuments(descriptor),
    enabled: descriptor !== null,
    persist,
  });
}
