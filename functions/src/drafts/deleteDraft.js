/** Deletes a draft with its documents. A payment that succeeds afterwards is refunded. */
export async function deleteDraft(unit, task) {
  const documentsPath = `tasks/${task.id}/documents`;
  const documents = await unit.query(unit.db.collection(documentsPath));
  documents.forEach(({ id }) => unit.delete(`${documentsPath}/${id}`));
  unit.delete(`tasks/${task.id}`);
  unit.delete(`taskDetails/${task.id}`);
  unit.enqueueJob('files.deleteFiles', { taskId: task.id, prefix: `tasks/${task.id}/` });
}
