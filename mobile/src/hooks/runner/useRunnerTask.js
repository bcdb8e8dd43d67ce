import { useState } from 'react';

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
  const isListed = assignedTasks.items.some(({ id }) => id === taskId);
  // A task leaves the live list when it ends. Until then its feed fields only repeat its details.
  const feedTaskPath = isListed && assignedTasks.isLive ? null : getFeedTaskPath(taskId);
  const feedTask = useLiveDocument(feedTaskPath, { persist: true, keepAlive: false });

  // Keeps the details on screen while the feed fields of a task that just ended are loading.
  const [wasListed, setWasListed] = useState(isListed);
  if (isListed && !wasListed) setWasListed(true);

  // Once a task has left the feed, the rules let no runner but its own read it.
  const status = feedTask.data?.status ?? 'posted';
  const isCancelled = status === 'cancelled';
  const isAssigned = !isCancelled && (wasListed || status !== 'posted');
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
