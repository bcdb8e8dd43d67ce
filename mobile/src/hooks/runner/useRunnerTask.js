import { getFeedTaskPath } from '../../api/queries/paths';
import { useAssignedTasks } from './useAssignedTasks';
import { useLiveDocument } from '../server/useLiveDocument';
import { useSession } from '../account/useSession';
import { useTask } from '../task/useTask';

/**
 * Watches as much of a task as the runner may read. `view` is 'open', 'assigned', 'cancelled' or
 * 'taken', and `query` is a useLiveDocument result.
 */
export function useRunnerTask(taskId) {
  const { user } = useSession();
  const assignedTasks = useAssignedTasks();
  const feedTask = useLiveDocument(getFeedTaskPath(taskId), { persist: true });

  // Once a task has left the feed, the rules let no runner but its own read it.
  const status = feedTask.data?.status ?? 'posted';
  const isCancelled = status === 'cancelled';
  const isListed = assignedTasks.items.some(({ id }) => id === taskId);
  const isAssigned = !isCancelled && (isListed || status !== 'posted');
  const details = useTask(isAssigned ? taskId : null);

  if (isCancelled) {
    return {
      view: 'cancelled',
      query: { ...feedTask, data: { ...feedTask.data, runnerId: user.id } },
    };
  }
  if (isAssigned) {
    // A cancellation can revoke the details just before the feed fields report it.
    const query = details.status === 'denied' ? { ...details, status: 'loading' } : details;
    return { view: 'assigned', query };
  }
  return { view: feedTask.status === 'denied' ? 'taken' : 'open', query: feedTask };
}
