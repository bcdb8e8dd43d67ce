import { queryTaskGroup } from '../api/advocate';
import { useLiveList } from './useLiveList';
import { useSession } from './useSession';

/** Watches one of the advocate's task lists, or nothing when `groupName` is null. */
export function useAdvocateTasks(groupName) {
  const { user } = useSession();
  return useLiveList(groupName && queryTaskGroup(user.id, groupName), { persist: true });
}
