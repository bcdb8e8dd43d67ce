import { SYSTEM_ACTOR } from '@dasti/domain/actor';
import { DAY_MS, HOUR_MS } from '@dasti/domain/durations';
import { PAYMENT_CONFIRMATION_TIMEOUT_MS } from '@dasti/domain/limits';
import { runTransaction } from '../core/unitOfWork.js';
import { notifyOperators, recordNotice } from '../notices/recordNotice.js';
import { fromTaskLink } from '../tasks/taskLink.js';
import { updateTaskDetails } from '../tasks/taskStore.js';
import { callGateway } from './gateway.js';
import { recordCharge } from './recordCharge.js';

/** A failed payment can still turn paid, and the webhook that says so can be lost. */
const FAILED_PAYMENT_RECHECK_MS = 14 * DAY_MS;

/** Gateways purge unpaid orders, so the last recheck may never be answered. */
const FAILED_PAYMENT_MAX_POLL_AGE_MS = 30 * DAY_MS;

/** How long a payment stays in Needs Attention before it counts as failed. */
const UNANSWERED_PAYMENT_TIMEOUT_MS = 3 * DAY_MS;

const OUTCOME_BY_STATE = { created: 'unknown', failed: 'failed', paid: 'paid', refunded: 'paid' };

function toResult({ state, surplusCause }) {
  return { outcome: OUTCOME_BY_STATE[state], surplusCause };
}

function isOverdue(payment, now) {
  return now >= payment.createdAt + PAYMENT_CONFIRMATION_TIMEOUT_MS;
}

/** The delay equals the payment's age, so it doubles at each check. */
function getNextCheckAt(payment, now, maxDelayMs) {
  return now + Math.min(now - payment.createdAt, maxDelayMs);
}

function getFailureRecheckAt(payment, now, maxAgeMs) {
  return now < payment.createdAt + maxAgeMs ? getNextCheckAt(payment, now, DAY_MS) : null;
}

async function recordFailure(unit, payment, { isSheetClosed }) {
  const task = await unit.get(`taskDetails/${payment.taskId}`);
  if (task?.pendingPayment?.id === payment.id) {
    updateTaskDetails(unit, task, { pendingPayment: null });
    if (!isSheetClosed) {
      recordNotice(unit, { userId: payment.advocateId, kind: 'payment_failed', task });
    }
  }
  return {
    state: 'failed',
    unansweredAt: null,
    isTimedOut: false,
    nextCheckAt: getFailureRecheckAt(payment, unit.now, FAILED_PAYMENT_RECHECK_MS),
  };
}

/** The bank may hold the payer's money, so the daily checks go on until the gateway decides. */
function buildTimeoutFields(now) {
  return { isTimedOut: true, nextCheckAt: now + DAY_MS };
}

async function recordTimeout(unit, payment) {
  const failureFields = await recordFailure(unit, payment, { isSheetClosed: false });
  return { ...failureFields, ...buildTimeoutFields(unit.now) };
}

function recordPendingStatus(unit, payment) {
  if (!isOverdue(payment, unit.now)) return null;
  if (payment.isTimedOut) return buildTimeoutFields(unit.now);
  if (payment.state === 'failed') {
    return {
      nextCheckAt: getFailureRecheckAt(payment, unit.now, FAILED_PAYMENT_MAX_POLL_AGE_MS),
    };
  }
  const nextCheckAt = getNextCheckAt(payment, unit.now, HOUR_MS);
  if (payment.unansweredAt) {
    const timeoutAt = payment.unansweredAt + UNANSWERED_PAYMENT_TIMEOUT_MS;
    return unit.now < timeoutAt ? { nextCheckAt } : recordTimeout(unit, payment);
  }
  const notice = {
    kind: 'payment_unconfirmed',
    task: fromTaskLink(payment),
    params: { amountPaise: payment.amountPaise },
  };
  recordNotice(unit, { ...notice, userId: payment.advocateId });
  notifyOperators(unit, notice);
  return { nextCheckAt, unansweredAt: unit.now };
}

/** Resolves to the payment's changed fields, or to null when none changed. */
function applyReport(unit, payment, report, { isSheetClosed }) {
  if (report.status === 'paid') return recordCharge(unit, payment, report.amountPaise);
  const isAbandoned =
    report.status === 'unattempted' && (isSheetClosed || isOverdue(payment, unit.now));
  if (report.status === 'failed' || isAbandoned) {
    return recordFailure(unit, payment, { isSheetClosed });
  }
  return recordPendingStatus(unit, payment);
}

/**
 * The one path by which a gateway's PaymentReport changes a payment. A charge is final, so repeated
 * and reordered reports change nothing. Resolves to the payment, or to null when none matches.
 * `isSheetClosed` means that the payer saw the sheet fail or dismissed it.
 */
export function settlePayment(context, report, { isSheetClosed = false } = {}) {
  const path = `payments/${report.paymentId}`;
  return runTransaction({ ...context, actor: SYSTEM_ACTOR }, async (unit) => {
    const payment = await unit.get(path);
    if (!payment || payment.gatewayRef !== report.gatewayRef) return null;
    if (payment.paidAt !== null) return payment;

    const changes = await applyReport(unit, payment, report, { isSheetClosed });
    const settled = { ...payment, ...changes };
    if (changes) {
      unit.update(path, {
        ...changes,
        at: settled.state === payment.state ? payment.at : unit.now,
      });
    }
    return settled;
  });
}

/** Asks the gateway about `payment` and settles it. An unreachable gateway counts as pending. */
export async function reconcilePayment(context, payment, options) {
  if (payment.paidAt !== null) return toResult(payment);
  const { id: paymentId, gatewayRef, taskId } = payment;
  const request = { gatewayRef };
  const reply = await callGateway(context, { method: 'getPayment', request, taskId });
  const isMatchingReply = reply?.paymentId === paymentId && reply.gatewayRef === gatewayRef;
  const report = isMatchingReply ? reply : { paymentId, gatewayRef, status: 'pending' };
  return toResult(await settlePayment(context, report, options));
}
