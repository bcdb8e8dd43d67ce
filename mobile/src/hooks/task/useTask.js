import { getTaskDetailsPath } from '../../api/queries/paths';
import { useLiveDocument } from '../server/useLiveDocument';

/** Watches the details of a task, or nothing when `taskId` is null. */
export function useTask(taskId) {
  return useLiveDocument(taskId ? getTaskDetailsPath(taskId) : null, { persist: true });
}
