import { DAY_MS } from '@dasti/domain/durations';
import { runTransaction } from '../core/unitOfWork.js';
import { notifyOperators, recordNotice } from '../notices/recordNotice.js';
import { fromTaskLink } from '../tasks/taskLink.js';
import { changeConfirmedRefundTotal } from './refundStore.js';

const STUCK_FAILURE_COUNT = 3;
const STUCK_AGE_MS = 3 * DAY_MS;

export function buildIdempotencyKey(refund) {
  return `${refund.id}-${refund.keyVersion}`;
}

function parseRefundId(idempotencyKey) {
  return idempotencyKey.split('-')[0];
}

export async function recordRefundSuccess(unit, refund, refundRef) {
  await changeConfirmedRefundTotal(unit, refund.paymentId, refund.amountPaise);
  unit.update(`refunds/${refund.id}`, {
    state: 'succeeded',
    refundRef,
    completedAt: unit.now,
    stuckAt: null,
  });
  recordNotice(unit, {
    userId: refund.advocateId,
    kind: 'refund_completed',
    task: fromTaskLink(refund),
    params: { amountPaise: refund.amountPaise, refundRef },
  });
}

function recordUnconfirmedAttempt(unit, refund, status) {
  const failureCount = refund.failureCount + (status === 'pending' ? 0 : 1);
  const becomesStuck =
    refund.stuckAt === null &&
    (failureCount >= STUCK_FAILURE_COUNT || unit.now >= refund.createdAt + STUCK_AGE_MS);
  if (status === 'pending' && !becomesStuck) return;

  unit.update(`refunds/${refund.id}`, {
    failureCount,
    // After a timeout the money may have moved, so only a definite failure ends the key.
    isKeyFailed: status === 'failed',
    stuckAt: becomesStuck ? unit.now : refund.stuckAt,
  });
  if (becomesStuck) {
    notifyOperators(unit, {
      kind: 'refund_stuck',
      task: fromTaskLink(refund),
      params: { amountPaise: refund.amountPaise },
    });
  }
}

/**
 * The one path by which a gateway's RefundReport changes a refund. `status` is 'unknown' for a
 * call that got no reply. Resolves to the refund in its new state, or to null when none matches.
 */
export function settleRefund(context, { idempotencyKey, refundRef, status }) {
  return runTransaction(context, async (unit) => {
    const refund = await unit.get(`refunds/${parseRefundId(idempotencyKey)}`);
    if (!refund) return null;
    const isCurrent = refund.state === 'pending' && idempotencyKey === buildIdempotencyKey(refund);
    if (!isCurrent) return refund;

    if (status === 'succeeded') {
      await recordRefundSuccess(unit, refund, refundRef);
      return { ...refund, state: 'succeeded' };
    }
    if (!refund.isKeyFailed) recordUnconfirmedAttempt(unit, refund, status);
    return refund;
  });
}
