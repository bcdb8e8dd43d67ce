import { DomainError } from '@dasti/domain/errors';
import { recordAuditEntry } from '../core/auditLog.js';
import { loadRecord } from '../core/records.js';
import { queryLines } from '../earnings/earningLines.js';

/** Selects a runner's lines that no payout has reserved, either the held ones or the payable ones. */
export function selectUnreservedLines({ runnerId, isHeld }) {
  return (collection) =>
    collection
      .where('payoutId', '==', null)
      .where('runnerId', '==', runnerId)
      .where('isHeld', '==', isHeld);
}

export async function loadStartedPayout(unit, payoutId) {
  const payout = await loadRecord(unit, `payouts/${payoutId}`);
  if (payout.state !== 'started') throw new DomainError('payout_closed');
  return payout;
}

export async function updatePayoutLines(unit, payoutId, changes) {
  const lines = await queryLines(unit, (collection) =>
    collection.where('payoutId', '==', payoutId),
  );
  lines.forEach(({ path }) => unit.update(path, changes));
}

export function auditPayout(unit, { id, runnerId, amountPaise }, { action, reason }) {
  recordAuditEntry(unit, {
    action,
    userId: runnerId,
    reason,
    details: { payoutId: id, amountPaise },
  });
}
