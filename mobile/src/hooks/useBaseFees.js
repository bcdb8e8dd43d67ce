import { queryActiveServiceTypes } from '../api/advocate';
import { useLiveList } from './useLiveList';

/** A `useLiveDocument` result whose `data` maps each active service's code to its base fee. */
export function useBaseFees() {
  const { items, status, error, cachedAt, refresh } = useLiveList(queryActiveServiceTypes(), {
    persist: true,
  });
  const baseFees = Object.fromEntries(items.map(({ id, baseFeePaise }) => [id, baseFeePaise]));
  return { data: cachedAt === null ? null : baseFees, status, error, cachedAt, retry: refresh };
}
