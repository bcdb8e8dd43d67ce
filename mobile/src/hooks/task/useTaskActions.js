import { PAYMENT_CONFIRMATION_TIMEOUT_MS } from '@dasti/domain/limits';
import { checkTaskAction, isTaskActionAllowed } from '@dasti/domain/transitions';

import { useDeadlineNow } from '../time/useDeadlineNow';
import { useSession } from '../account/useSession';

function getGuardDeadlines({ windowEndsAt, pendingPayment }) {
  const paymentTimeoutAt =
    pendingPayment && pendingPayment.startedAt + PAYMENT_CONFIRMATION_TIMEOUT_MS;
  return [windowEndsAt, paymentTimeoutAt].filter(Boolean);
}

/**
 * Asks the transition table what the signed-in user may do with `task`. `getRefusal` returns the
 * error code that the server would return, or null.
 */
export function useTaskActions(task) {
  const { actor } = useSession();
  const now = useDeadlineNow(getGuardDeadlines(task));
  return {
    now,
    isAllowed: (actionName) => isTaskActionAllowed(actionName, { task, actor, now }),
    getRefusal: (actionName) => checkTaskAction(actionName, { task, actor, now }),
  };
}
