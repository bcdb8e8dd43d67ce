import { DomainError } from '@dasti/domain/errors';
import {
  OPERATOR_TASK_ACTIONS,
  planSettlement,
  shouldRefundCourtFee,
} from '@dasti/domain/settlement';
import * as z from 'zod/mini';
import { applySettlement } from '../payments/settleEndedTask.js';
import { changeTask } from '../tasks/changeTask.js';

export const choicesShape = {
  payRunner: z.nullish(z.boolean('invalid')),
  refundCourtFee: z.nullish(z.boolean('invalid')),
};

/** Confirms, cancels or refunds `task`, and returns what the advocate and the runner get by it. */
export async function applyOperatorAction(
  unit,
  task,
  { action, version, payRunner, refundCourtFee },
) {
  const choices = { payRunner, refundCourtFee: refundCourtFee ?? shouldRefundCourtFee(task) };
  await changeTask(unit, task, {
    action: OPERATOR_TASK_ACTIONS[action],
    version,
    settlement: choices,
  });
  const payment = await unit.get(`payments/${task.paymentId}`);
  const { advocatePaise, runnerPaise } = planSettlement({ action, task, payment, ...choices });

  // changeTask settles only a task that ends, and a refund leaves the status as it is.
  if (action === 'refund') {
    if (advocatePaise === 0 && runnerPaise === 0) throw new DomainError('nothing_to_refund');
    await applySettlement(unit, task, { action, ...choices });
  }
  return { advocatePaise, runnerPaise };
}
