import { isPaymentConfirming } from '@dasti/domain/taskGuards';

import { getPaymentPath } from '../../api/queries/paths';
import { useLiveDocument } from '../server/useLiveDocument';
import { useTaskActions } from '../task/useTaskActions';

/** The base fee of the payment that is being confirmed for `task`, or undefined without one. */
export function useFrozenBaseFee(task) {
  const { now } = useTaskActions(task);
  const path = isPaymentConfirming(task, now) ? getPaymentPath(task.pendingPayment.id) : null;
  const { data: payment } = useLiveDocument(path);
  return payment?.quote.lines.find(({ code }) => code === 'service').amountPaise;
}
