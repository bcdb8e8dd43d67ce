import { queryTaskDisputes } from '../api/tasks';
import { useLiveList } from './useLiveList';
import { useSession } from './useSession';

export function useTaskDisputes(task) {
  const { actor } = useSession();
  // Feed fields lack `hasDispute`, so only an explicit false saves the query.
  const query = task.hasDispute === false ? null : queryTaskDisputes(task.id, actor);
  return useLiveList(query, { persist: true }).items;
}
