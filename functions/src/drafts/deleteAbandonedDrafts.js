import { ABANDONED_DATA_TTL_MS } from '@dasti/domain/limits';
import { runTransaction } from '../core/unitOfWork.js';
import { loadDocuments } from '../files/documentStore.js';
import { assertTaskAction, loadTask, updateTask } from '../tasks/taskStore.js';
import { deleteDraft } from './deleteDraft.js';

export const deleteAbandonedDrafts = {
  buildQuery: ({ db, clock }) =>
    db
      .collection('taskDetails')
      .where('status', '==', 'draft')
      .where('updatedAt', '<=', clock.now() - ABANDONED_DATA_TTL_MS),
  processRecord: (context, { id }) =>
    runTransaction(context, async (unit) => {
      const task = await loadTask(unit, id);
      assertTaskAction(unit, task, 'discardDraft');
      const documents = await loadDocuments(unit, id);
      // An upload or a payment attempt is activity too, though it leaves updatedAt unchanged.
      const lastActivityAt = Math.max(
        task.updatedAt,
        task.pendingPayment?.startedAt ?? 0,
        ...documents.map(({ uploadedAt }) => uploadedAt),
      );
      if (lastActivityAt <= unit.now - ABANDONED_DATA_TTL_MS) {
        await deleteDraft(unit, task);
      } else {
        // This takes the draft out of the query until it is due.
        updateTask(unit, task, { updatedAt: lastActivityAt });
      }
    }),
};
