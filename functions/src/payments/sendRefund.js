import { RETRY_LATER } from '../core/jobRunner.js';
import { loadRecord } from '../core/records.js';
import { runTransaction } from '../core/unitOfWork.js';
import { callGateway } from './gateway.js';
import { buildIdempotencyKey, settleRefund } from './settleRefund.js';

function isSendable({ state, takenOverBy }) {
  return state === 'pending' && takenOverBy === null;
}

/** A new key is committed before it is sent, so it cannot be in flight during a takeover. */
function prepareRefund(context, refundId) {
  const path = `refunds/${refundId}`;
  return runTransaction(context, async (unit) => {
    const refund = await loadRecord(unit, path);
    if (!isSendable(refund) || !refund.isKeyFailed) return refund;
    const changes = { keyVersion: refund.keyVersion + 1, isKeyFailed: false };
    unit.update(path, changes);
    return { ...refund, ...changes };
  });
}

/** Sends the refund to the gateway, which returns its current status if it was sent before. */
export async function reconcileRefund(context, refundId) {
  const refund = await prepareRefund(context, refundId);
  if (!isSendable(refund)) return refund;
  const { gatewayRef, amountPaise, taskId } = refund;
  const idempotencyKey = buildIdempotencyKey(refund);
  const request = { gatewayRef, amountPaise, idempotencyKey };
  const report = await callGateway(context, { method: 'refund', request, taskId });
  return settleRefund(context, report ?? { idempotencyKey, status: 'unknown' });
}

/** The job that repeats until the gateway confirms the refund or an operator takes it over. */
export async function sendRefund(context, { refundId }) {
  return isSendable(await reconcileRefund(context, refundId)) ? RETRY_LATER : null;
}
