export function buildDocumentsQuery(taskId) {
  return { path: `tasks/${taskId}/documents`, orderBy: [['uploadedAt', 'asc']] };
}

export function getReceiptPath({ id, receiptId }) {
  return `tasks/${id}/receipts/${receiptId}`;
}
