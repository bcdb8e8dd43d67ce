import { buildTaskGroupQuery } from '../../api/queries/advocate';
import { useLiveList } from '../server/useLiveList';
import { useSession } from '../account/useSession';

/** Watches one of the advocate's task lists, or nothing when `groupName` is null. */
export function useAdvocateTasks(groupName) {
  const { user } = useSession();
  return useLiveList(groupName && buildTaskGroupQuery(user.id, groupName), { persist: true });
}
