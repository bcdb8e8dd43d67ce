import { toIstMonth } from '@dasti/domain/istDates';
import { recordNotice } from '../notices/recordNotice.js';
import { toTaskLink } from '../tasks/taskLink.js';

/** The claim's own notice tells the runner of a court fee adjustment. */
const ADJUSTMENTS_BY_ACTION = {
  cancel: { kind: 'cancellation_pay', noticeKind: 'earning_created' },
  refund: { kind: 'earning_reversal', noticeKind: 'earning_reversed' },
  settleCourtFee: { kind: 'court_fee', noticeKind: null },
};

function buildLine(unit, task, plan) {
  return {
    ...toTaskLink(task),
    runnerId: task.runnerId,
    service: task.service,
    court: task.court,
    amountPaise: plan.runnerPaise,
    payoutPaise: plan.runnerPayoutPaise,
    courtFeePaise: plan.runnerCourtFeePaise,
    state: 'pending',
    isHeld: task.openDisputeCount > 0,
    payoutId: null,
    bankReference: null,
    createdAt: unit.now,
    month: toIstMonth(unit.now),
    paidAt: null,
  };
}

function notifyRunner(unit, task, plan, kind) {
  const params = { amountPaise: Math.abs(plan.runnerPaise) };
  recordNotice(unit, { userId: task.runnerId, kind, task, params });
}

export function recordEarning(unit, task, plan) {
  unit.create(`earnings/${task.id}`, buildLine(unit, task, plan));
  notifyRunner(unit, task, plan, 'earning_created');
}

export function recordAdjustment(unit, task, plan, action) {
  const { kind, noticeKind } = ADJUSTMENTS_BY_ACTION[action];
  unit.create(`adjustments/${unit.generateId()}`, { ...buildLine(unit, task, plan), kind });
  if (noticeKind) notifyRunner(unit, task, plan, noticeKind);
}
