import { randomUUID } from 'node:crypto';
import { readRecords } from '../core/records.js';
import { updateTask } from '../tasks/taskStore.js';

export function getDocumentsPath(taskId) {
  return `tasks/${taskId}/documents`;
}

/** Reads a task's documents in a transaction, ordered by id. */
export function loadDocuments(unit, taskId) {
  return unit.query(unit.db.collection(getDocumentsPath(taskId)));
}

/** Reads a task's documents in the order of their upload. */
export function readDocuments({ db }, taskId) {
  return readRecords(db.collection(getDocumentsPath(taskId)).orderBy('uploadedAt'));
}

/** A new version tells the draft's pending payment, should it succeed late, that the draft changed. */
export function recordDocumentChange(unit, task) {
  if (task.pendingPayment) updateTask(unit, task, {});
}

/**
 * The app can save a deleted draft again under the same id, but it gets a new reference. A late job
 * that deletes the old draft's prefix therefore spares the new draft's files.
 */
export function getDocumentKeyPrefix({ id, reference }) {
  return `tasks/${id}/documents/${reference}/`;
}

/** No key is used twice, so deleting one copy of a file cannot affect another. */
export function generateDocumentKey(task) {
  return getDocumentKeyPrefix(task) + randomUUID();
}
