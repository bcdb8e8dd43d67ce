import { getFeedTaskPath } from '../api/tasks';
import { useAssignedTasks } from './useAssignedTasks';
import { useFeed } from './useFeed';
import { useLiveDocument } from './useLiveDocument';
import { useSession } from './useSession';
import { useTask } from './useTask';

/** Until a document has loaded, its row in a list stands in for it. This also works offline. */
function withListFallback(query, list, taskId) {
  const row = list.items.find(({ id }) => id === taskId);
  if (query.data || !row) return query;
  return { ...query, data: row, status: 'ready', cachedAt: list.cachedAt };
}

/**
 * Watches as much of a task as the runner may read. `view` is 'open', 'assigned', 'cancelled' or
 * 'taken', and `query` is a useLiveDocument result.
 */
export function useRunnerTask(taskId) {
  const { user } = useSession();
  const feed = useFeed();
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
    const query =
      details.status === 'denied'
        ? { ...details, status: 'loading' }
        : withListFallback(details, assignedTasks, taskId);
    return { view: 'assigned', query };
  }
  if (feedTask.status === 'denied') return { view: 'taken', query: feedTask };
  return { view: 'open', query: withListFallback(feedTask, feed, taskId) };
}
