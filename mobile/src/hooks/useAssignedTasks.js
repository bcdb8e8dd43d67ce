import { MAX_PAGE_SIZE } from '@dasti/domain/limits';

import { queryAssignedTasks } from '../api/runnerTasks';
import { useLiveList } from './useLiveList';
import { useSession } from './useSession';

/** The runner's tasks that have not ended. All callers share one listener. */
export function useAssignedTasks() {
  const { user } = useSession();
  return useLiveList(queryAssignedTasks(user.id), { pageSize: MAX_PAGE_SIZE, persist: true });
}
