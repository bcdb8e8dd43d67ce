import { useCallback, useEffect } from 'react';
import { getFeedTaskPath } from '../api/queries/paths';
import { useAccountStorage } from '../hooks/account/useAccountStorage';
import { useAssignedTasks } from '../hooks/runner/useAssignedTasks';
import { useLiveDocument } from '../hooks/server/useLiveDocument';
import { logStorageError } from '../store/deviceStorage';
import { wipeTaskData } from '../store/wipe';

/** Finds out why a task left the runner's list. Its feed fields stay readable after cancellation. */
function RemovedTaskCheck({ taskId, onChecked }) {
  // The task's screen needs this copy to open a completed task offline.
  const { data: task, status } = useLiveDocument(getFeedTaskPath(taskId), { persist: true });
  const isRevoked = status === 'denied' || task?.status === 'cancelled';
  const isDone = task?.status === 'done';

  useEffect(() => {
    if (isDone) onChecked(taskId);
    if (isRevoked) wipeTaskData(taskId).then(() => onChecked(taskId), logStorageError);
  }, [taskId, isDone, isRevoked, onChecked]);

  return null;
}

/**
 * Deletes the device's copy of a runner's task once it is cancelled. The IDs of assigned tasks are
 * saved, so a cancellation that happened while the app was closed is noticed at the next start.
 */
export default function CancelledTaskCleanup() {
  const { items: assignedTasks, isLive } = useAssignedTasks();
  const {
    value: trackedIds,
    isLoaded,
    setValue: setTrackedIds,
  } = useAccountStorage('assignedTaskIds');

  useEffect(() => {
    if (!isLoaded) return;
    setTrackedIds((ids) => [...new Set([...(ids ?? []), ...assignedTasks.map(({ id }) => id)])]);
  }, [isLoaded, assignedTasks, setTrackedIds]);

  const untrackTask = useCallback(
    (taskId) => setTrackedIds((ids) => ids?.filter((id) => id !== taskId)),
    [setTrackedIds],
  );

  if (!isLive || !trackedIds) return null;
  return trackedIds
    .filter((taskId) => !assignedTasks.some(({ id }) => id === taskId))
    .map((taskId) => <RemovedTaskCheck key={taskId} taskId={taskId} onChecked={untrackTask} />);
}
