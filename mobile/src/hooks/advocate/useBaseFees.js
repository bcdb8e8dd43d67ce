import { buildActiveServiceTypesQuery } from '../../api/queries/advocate';
import { useLiveList } from '../server/useLiveList';

/** A `useLiveDocument` result whose `data` maps each active service's code to its base fee. */
export function useBaseFees() {
  const { items, status, error, cachedAt, refresh } = useLiveList(buildActiveServiceTypesQuery(), {
    persist: true,
  });
  const baseFees = Object.fromEntries(items.map(({ id, baseFeePaise }) => [id, baseFeePaise]));
  return { data: cachedAt === null ? null : baseFees, status, error, cachedAt, retry: refresh };
}
