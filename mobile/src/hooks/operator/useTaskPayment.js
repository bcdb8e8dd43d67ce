import { getPaymentPath } from '../../api/queries/paths';
import { useLiveDocument } from '../server/useLiveDocument';

/** The payment that posted `task`. A draft has none. */
export function useTaskPayment(task) {
  return useLiveDocument(task.paymentId ? getPaymentPath(task.paymentId) : null);
}
