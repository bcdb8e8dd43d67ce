import { DomainError } from '@dasti/domain/errors';
import { recordAuditEntry } from '../core/auditLog.js';
import { loadRecord } from '../core/records.js';

export async function loadTakenOverRefund(unit, refundId) {
  const refund = await loadRecord(unit, `refunds/${refundId}`);
  if (refund.state !== 'pending') throw new DomainError('refund_closed');
  if (refund.takenOverBy === null) throw new DomainError('refund_not_taken_over');
  return refund;
}

/** A payment is `refunded` exactly while its confirmed refunds equal its amount. */
export async function changeConfirmedRefundTotal(unit, paymentId, differencePaise) {
  const path = `payments/${paymentId}`;
  const payment = await unit.get(path);
  const confirmedRefundPaise = payment.confirmedRefundPaise + differencePaise;
  const state = confirmedRefundPaise === payment.amountPaise ? 'refunded' : 'paid';
  const at = state === payment.state ? payment.at : unit.now;
  unit.update(path, { confirmedRefundPaise, state, at });
}

export function auditRefund(unit, { id, taskId, amountPaise }, { action, reason, details }) {
  recordAuditEntry(unit, {
    action,
    taskId,
    reason,
    details: { refundId: id, amountPaise, ...details },
  });
}
