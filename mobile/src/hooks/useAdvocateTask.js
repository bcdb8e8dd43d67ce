import { useAdvocateTasks } from './useAdvocateTasks';
import { useTask } from './useTask';

/** `useTask`, backed by Home's lists, so that a task that was never opened also opens offline. */
export function useAdvocateTask(taskId) {
  const query = useTask(taskId);
  const hasFailed = query.status === 'error';
  const activeList = useAdvocateTasks('active');
  const completedList = useAdvocateTasks(hasFailed ? 'completed' : null);
  const cancelledList = useAdvocateTasks(hasFailed ? 'cancelled' : null);
  if (query.isLive || query.status === 'denied') return query;

  for (const { items, cachedAt } of [activeList, completedList, cancelledList]) {
    const listedTask = items.find(({ id }) => id === taskId);
    if (listedTask && listedTask.version > (query.data?.version ?? -1)) {
      return { ...query, data: listedTask, status: 'ready', error: null, cachedAt };
    }
  }
  return query;
}
