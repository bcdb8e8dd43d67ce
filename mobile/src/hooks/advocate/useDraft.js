import { toFormValues } from '../../components/wizard/draftValues';
import { useLocalDrafts } from './useLocalDrafts';
import { useTask } from '../task/useTask';

function getCurrentValues(localDraft, task) {
  if (!task) return localDraft.values;
  const isLocalNewer =
    localDraft && (localDraft.savedVersion === null || localDraft.savedVersion > task.version);
  return isLocalNewer ? localDraft.values : toFormValues(task);
}

/**
 * Merges the device's input with the server's draft. Returns a `useLiveDocument` result whose `data`
 * is `{ id, values, task, isSaved, updateValues, markOnServer }`. `task` is null until the first save.
 */
export function useDraft(taskId) {
  const { localDrafts, isLoaded, putLocalDraft } = useLocalDrafts();
  const localDraft = localDrafts.find(({ id }) => id === taskId);
  // A draft is watched only once it exists. The SDK dates a missing document by its latest
  // snapshot, and ignores a creation that it receives with an earlier time.
  const taskQuery = useTask(isLoaded && (!localDraft || localDraft.isOnServer) ? taskId : null);
  const task = taskQuery.data;
  if (!isLoaded) return { ...taskQuery, data: null, status: 'loading' };
  if (!task && !localDraft) return taskQuery;

  const values = getCurrentValues(localDraft, task);
  const isSaved = !localDraft || localDraft.savedVersion !== null;

  function updateValues(changes) {
    if (Object.keys(changes).every((name) => changes[name] === values[name])) return;
    const isOnServer = taskQuery.isLive ? task !== null : (localDraft?.isOnServer ?? true);
    putLocalDraft({ id: taskId, values: { ...values, ...changes }, isOnServer });
  }

  /** `savedVersion` is the task version that holds `values`, or null when none does. */
  function markOnServer(savedVersion) {
    putLocalDraft({ id: taskId, values, isOnServer: true, savedVersion });
  }

  const data = { id: taskId, values, task, isSaved, updateValues, markOnServer };
  return { ...taskQuery, data };
}
