import { createHash } from 'node:crypto';
import { pickDraftContent } from '@dasti/domain/draftContent';

export function loadDocuments(unit, taskId) {
  return unit.query(unit.db.collection(`tasks/${taskId}/documents`));
}

/** Identifies what a payment is for without copying case details into the payment. */
export function hashDraft(task, documents) {
  const content = [task.reference, pickDraftContent(task), documents.map(({ id }) => id)];
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}
