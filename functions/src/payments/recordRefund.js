import { toIstMonth } from '@dasti/domain/istDates';
import { recordNotice } from '../notices/recordNotice.js';
import { fromTaskLink } from '../tasks/taskLink.js';

function recordRefund(unit, payment, { noticeKind, ...fields }) {
  const { taskId, reference, advocateId, gatewayRef } = payment;
  const refundId = unit.generateId();
  unit.create(`refunds/${refundId}`, {
    ...fields,
    taskId,
    reference,
    advocateId,
    paymentId: payment.id,
    gatewayRef,
    state: 'pending',
    refundRef: null,
    createdAt: unit.now,
    month: toIstMonth(unit.now),
    completedAt: null,
    failureCount: 0,
    keyVersion: 1,
    isKeyFailed: false,
    stuckAt: null,
    takenOverBy: null,
  });
  unit.enqueueJob('payments.sendRefund', { taskId, refundId });
  recordNotice(unit, {
    userId: advocateId,
    kind: noticeKind,
    task: fromTaskLink(payment),
    params: { amountPaise: fields.amountPaise },
  });
  return refundId;
}

/** Refunds part or all of a payment that posted a task, with a credit note against its invoice. */
export function recordTaskRefund(unit, payment, { amountPaise, lines, gstPaise, cause }) {
  const fields = { amountPaise, lines, gstPaise, cause };
  const refundId = recordRefund(unit, payment, { ...fields, noticeKind: 'refund_started' });
  unit.enqueueJob('paperwork.issueCreditNote', {
    taskId: payment.taskId,
    paymentId: payment.id,
    refundId,
  });
}

/** Refunds a charge that paid for no task and was never invoiced. */
export function recordSurplusRefund(unit, payment, { amountPaise, cause }) {
  const fields = { amountPaise, lines: [], gstPaise: 0, cause };
  recordRefund(unit, payment, { ...fields, noticeKind: 'payment_unused' });
}
