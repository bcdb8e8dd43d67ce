import { buildTaskDisputesQuery } from '../../api/queries/tasks';
import { useLiveList } from '../server/useLiveList';
import { useSession } from '../account/useSession';

export function useTaskDisputes(task) {
  const { actor } = useSession();
  // Feed fields lack `hasDispute`, so only an explicit false saves the query.
  const query = task.hasDispute === false ? null : buildTaskDisputesQuery(task.id, actor);
  return useLiveList(query, { persist: true }).items;
}
