import { createHash } from 'node:crypto';
import { pickDraftContent } from '@dasti/domain/draftContent';

/** Identifies what a payment is for without copying case details into the payment. */
export function hashDraft(task, documents) {
  // The client chooses a document's id and can reuse it for other bytes.
  const documentKeys = documents.map(({ id, sha256 }) => [id, sha256]);
  const content = [task.reference, pickDraftContent(task), documentKeys];
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}
