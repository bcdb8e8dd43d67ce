export function getReceiptStorageKey(taskId) {
  return `receipt/${taskId}`;
}
