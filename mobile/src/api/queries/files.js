export function buildDocumentsQuery(taskId) {
  return { path: `tasks/${taskId}/documents`, orderBy: [['uploadedAt', 'asc']] };
}
