import { useLiveDocument } from '../useLiveDocument';

/** The payment that posted `task`. A draft has none. */
export function useTaskPayment(task) {
  return useLiveDocument(task.paymentId ? `payments/${task.paymentId}` : null);
}
