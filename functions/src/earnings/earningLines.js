// A line is an earning or an adjustment. Both have the same fields and are paid out together.
import { toIstMonth } from '@dasti/domain/istDates';
import { sumField } from '../books/sumFields.js';
import { recordNotice } from '../notices/recordNotice.js';
import { toTaskLink } from '../payments/taskLink.js';

export const LINE_COLLECTIONS = ['earnings', 'adjustments'];

/** The claim's own notice tells the runner of a court fee adjustment. */
const ADJUSTMENTS_BY_ACTION = {
  cancel: { kind: 'cancellation_pay', noticeKind: 'cancellation_pay' },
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

export function recordEarning(unit, task, plan) {
  unit.create(`earnings/${task.id}`, buildLine(unit, task, plan));
}

export function recordAdjustment(unit, task, plan, action) {
  const { kind, noticeKind } = ADJUSTMENTS_BY_ACTION[action];
  unit.create(`adjustments/${unit.generateId()}`, { ...buildLine(unit, task, plan), kind });
  if (!noticeKind) return;
  const params = { amountPaise: Math.abs(plan.runnerPaise) };
  recordNotice(unit, { userId: task.runnerId, kind: noticeKind, task, params });
}

/** Reads the lines that `buildQuery(collection)` matches, each with its document `path`. */
export async function queryLines(unit, buildQuery) {
  const linesByCollection = await Promise.all(
    LINE_COLLECTIONS.map(async (name) => {
      const lines = await unit.query(buildQuery(unit.db.collection(name)));
      return lines.map((line) => ({ ...line, path: `${name}/${line.id}` }));
    }),
  );
  return linesByCollection.flat();
}

/** Sums `amountPaise` over the lines that `buildQuery(collection)` matches. */
export async function sumLines(db, buildQuery) {
  const [earningsPaise, adjustmentsPaise] = await Promise.all(
    LINE_COLLECTIONS.map((name) => sumField(buildQuery(db.collection(name)), 'amountPaise')),
  );
  return earningsPaise + adjustmentsPaise;
}
