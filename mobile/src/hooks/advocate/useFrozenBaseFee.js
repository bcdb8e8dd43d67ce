import { isPaymentConfirming } from '@dasti/domain/taskGuards';

import { useTaskActions } from '../task/useTaskActions';

/** The base fee of the payment that is being confirmed for `task`, or undefined without one. */
export function useFrozenBaseFee(task) {
  const { now } = useTaskActions(task);
  return isPaymentConfirming(task, now) ? task.pendingPayment.baseFeePaise : undefined;
}
