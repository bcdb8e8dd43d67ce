import { getDocumentKeyPrefix, getDocumentsPath, loadDocuments } from '../files/documentStore.js';

/** Deletes a draft with its documents. A payment that succeeds afterwards is refunded. */
export async function deleteDraft(unit, task) {
  const documents = await loadDocuments(unit, task.id);
  documents.forEach(({ id }) => unit.delete(`${getDocumentsPath(task.id)}/${id}`));
  unit.delete(`tasks/${task.id}`);
  unit.delete(`taskDetails/${task.id}`);
  unit.enqueueJob('files.deleteFiles', { taskId: task.id, prefix: getDocumentKeyPrefix(task) });
}
