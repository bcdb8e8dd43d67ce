import { planSettlement } from '@dasti/domain/settlement';
import { recordLedgerEntry } from '../books/ledger.js';
import { recordAdjustment, recordEarning } from '../earnings/recordLine.js';
import { recordTaskRefund } from './recordRefund.js';

/** Records everything that `settlement`, an action with its choices, moves. */
export async function applySettlement(unit, task, settlement) {
  const { action } = settlement;
  const paymentPath = `payments/${task.paymentId}`;
  const payment = await unit.get(paymentPath);
  const plan = planSettlement({ ...settlement, task, payment });

  if (plan.advocatePaise > 0) {
    const refund = { ...plan.refund, amountPaise: plan.advocatePaise, cause: action };
    recordTaskRefund(unit, payment, refund);
  }
  if (action === 'confirm') recordEarning(unit, task, plan);
  else if (plan.runnerPaise !== 0) recordAdjustment(unit, task, plan, action);

  unit.update(paymentPath, {
    heldPaise: 0,
    refundedPaise: payment.refundedPaise + plan.advocatePaise,
    refundedCourtFeePaise: payment.refundedCourtFeePaise + plan.refund.courtFeePaise,
    runnerPayoutPaise: payment.runnerPayoutPaise + plan.runnerPayoutPaise,
    runnerCourtFeePaise: payment.runnerCourtFeePaise + plan.runnerCourtFeePaise,
  });
  recordLedgerEntry(unit, {
    kind: action,
    task,
    refundedPaise: plan.advocatePaise,
    heldPaise: plan.heldPaise,
    owedPaise: plan.runnerPaise,
    gstPaise: plan.gstPaise,
    marginPaise: plan.marginPaise,
    courtFeePaise: plan.runnerCourtFeePaise,
  });
}

export function settleCompletedTask(unit, task) {
  return applySettlement(unit, task, { action: 'confirm' });
}

/** Without the operator's `choices`, the advocate is refunded in full and the runner gets nothing. */
export function settleCancelledTask(unit, task, choices) {
  return applySettlement(unit, task, { ...choices, action: 'cancel' });
}
