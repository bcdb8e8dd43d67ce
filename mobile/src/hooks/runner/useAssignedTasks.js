import { MAX_PAGE_SIZE } from '@dasti/domain/limits';

import { buildAssignedTasksQuery } from '../../api/queries/runner';
import { useLiveList } from '../server/useLiveList';
import { useSession } from '../account/useSession';

/** The runner's tasks that have not ended. All callers share one listener. */
export function useAssignedTasks() {
  const { user } = useSession();
  return useLiveList(buildAssignedTasksQuery(user.id), { pageSize: MAX_PAGE_SIZE, persist: true });
}
