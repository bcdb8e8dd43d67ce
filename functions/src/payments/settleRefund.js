import { DAY_MS } from '@dasti/domain/durations';
import { runTransaction } from '../core/unitOfWork.js';
import { notifyOperators, recordNotice } from '../notices/recordNotice.js';
import { callGateway } from './gateway.js';
import { fromTaskLink } from './taskLink.js';

const STUCK_FAILURE_COUNT = 3;
const STUCK_AGE_MS = 3 * DAY_MS;

function buildIdempotencyKey(refund) {
  return `${refund.id}-${refund.keyVersion}`;
}

function parseRefundId(idempotencyKey) {
  return idempotencyKey.split('-')[0];
}

async function recordSuccess(unit, refund, refundRef) {
  const paymentPath = `payments/${refund.paymentId}`;
  const payment = await unit.get(paymentPath);
  const confirmedRefundPaise = payment.confirmedRefundPaise + refund.amountPaise;
  const isFullyRefunded = confirmedRefundPaise === payment.amountPaise;
  unit.update(paymentPath, {
    confirmedRefundPaise,
    ...(isFullyRefunded && { state: 'refunded', at: unit.now }),
  });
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
    // After a timeout the money may have moved, so only a definite failure changes the key.
    keyVersion: refund.keyVersion + (status === 'failed' ? 1 : 0),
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
      await recordSuccess(unit, refund, refundRef);
      return { ...refund, state: 'succeeded' };
    }
    recordUnconfirmedAttempt(unit, refund, status);
    return refund;
  });
}

/** Sends `refund` to the gateway, which returns its current status if it was sent before. */
export async function reconcileRefund(context, refund) {
  const { state, gatewayRef, amountPaise, taskId } = refund;
  if (state === 'succeeded') return refund;
  const idempotencyKey = buildIdempotencyKey(refund);
  const request = { gatewayRef, amountPaise, idempotencyKey };
  const report = await callGateway(context, { method: 'refund', request, taskId });
  return settleRefund(context, report ?? { idempotencyKey, status: 'unknown' });
}
