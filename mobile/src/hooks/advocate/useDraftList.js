import { toFormValues } from '../../components/wizard/draftValues';
import { useAdvocateTasks } from './useAdvocateTasks';
import { hasUnsavedInput, useLocalDrafts } from './useLocalDrafts';

function compareDrafts(first, second) {
  const countPayments = ({ task }) => (task?.pendingPayment ? 1 : 0);
  return countPayments(second) - countPayments(first) || second.updatedAt - first.updatedAt;
}

/**
 * The drafts on the server and on this device, as `{ id, values, task, isSaved, updatedAt }`.
 * Those with a pending payment come first, then the most recently changed.
 */
export function useDraftList() {
  const { items: tasks, status, hasMore, loadMore } = useAdvocateTasks('drafts');
  const unsavedDrafts = useLocalDrafts().localDrafts.filter(hasUnsavedInput);

  const serverDrafts = tasks.map((task) => {
    const localDraft = unsavedDrafts.find(({ id }) => id === task.id);
    if (localDraft) return { ...localDraft, task, isSaved: false };
    const { id, updatedAt } = task;
    return { id, updatedAt, values: toFormValues(task), task, isSaved: true };
  });
  const deviceOnlyDrafts = unsavedDrafts
    .filter((draft) => !draft.isOnServer && !tasks.some(({ id }) => id === draft.id))
    .map((draft) => ({ ...draft, task: null, isSaved: false }));

  const drafts = [...serverDrafts, ...deviceOnlyDrafts].sort(compareDrafts);
  return { drafts, status, hasMore, loadMore };
}
