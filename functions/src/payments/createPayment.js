import { DomainError } from '@dasti/domain/errors';
import { quoteFees } from '@dasti/domain/fees';
import * as z from 'zod/mini';
import { generateId, readRecord } from '../core/records.js';
import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';
import { commitOptimistically } from '../core/unitOfWork.js';
import { loadDocuments } from '../files/documentStore.js';
import { toTaskLink } from '../tasks/taskLink.js';
import {
  assertCallerAction,
  assertTaskAction,
  readTask,
  reloadTask,
  updateTaskDetails,
} from '../tasks/taskStore.js';
import { hashDraft } from './draftHash.js';
import { assertGateway, callGateway } from './gateway.js';

async function priceDraft({ db }, task, expectedTotalPaise) {
  const serviceType = await readRecord(db.doc(`serviceTypes/${task.service}`));
  if (!serviceType?.active) throw new DomainError('service_inactive');
  const { baseFeePaise, runnerPayoutPaise } = serviceType;
  const quote = quoteFees({ baseFeePaise, courtFeePaise: task.courtFeePaise });
  if (quote.totalPaise !== expectedTotalPaise) {
    throw new DomainError('price_changed', { totalPaise: quote.totalPaise });
  }
  return { quote, payoutPaise: runnerPayoutPaise };
}

function buildPayment({ task, documents, quote, payoutPaise, gatewayRef, now }) {
  return {
    ...toTaskLink(task),
    advocateId: task.advocateId,
    gatewayRef,
    amountPaise: quote.totalPaise,
    quote,
    payoutPaise,
    contentHash: hashDraft(task, documents),
    state: 'created',
    at: now,
    createdAt: now,
    nextCheckAt: now,
    unansweredAt: null,
    isTimedOut: false,
    paidAt: null,
    month: null,
    surplusCause: null,
    heldPaise: 0,
    refundedPaise: 0,
    refundedCourtFeePaise: 0,
    confirmedRefundPaise: 0,
    runnerPayoutPaise: 0,
    runnerCourtFeePaise: 0,
  };
}

/**
 * The order is created before the payment is stored. An order whose payment is then refused is
 * harmless, because nobody learns its `gatewayRef`.
 */
export const createPayment = {
  roles: ['advocate'],
  input: z.object({ taskId: idSchema, expectedTotalPaise: nonNegativeIntSchema }),
  async run(context, input) {
    assertGateway(context.gateway);
    const { taskId, expectedTotalPaise: amountPaise } = input;
    const { task: pricedTask, snapshot } = await readTask(context, taskId);
    assertCallerAction(context, pricedTask, 'pay');
    const { quote, payoutPaise } = await priceDraft(context, pricedTask, amountPaise);

    const paymentId = generateId(context.db);
    const request = { paymentId, amountPaise };
    const order = await callGateway(context, { method: 'createOrder', request, taskId });
    if (!order) throw new DomainError('gateway_unreachable');
    const { gatewayRef } = order;

    return commitOptimistically(context, snapshot, async (unit) => {
      const task = await reloadTask(unit, pricedTask);
      assertTaskAction(unit, task, 'pay');
      if (task.version !== pricedTask.version) throw new DomainError('task_changed');
      const documents = await loadDocuments(unit, taskId);
      if (documents.length === 0) throw new DomainError('documents_required');
      unit.create(
        `payments/${paymentId}`,
        buildPayment({ task, documents, quote, payoutPaise, gatewayRef, now: unit.now }),
      );
      const pendingPayment = {
        id: paymentId,
        startedAt: unit.now,
        taskVersion: task.version,
        baseFeePaise: quote.lines.find(({ code }) => code === 'service').amountPaise,
      };
      updateTaskDetails(unit, task, { pendingPayment });
      return { paymentId, gatewayRef, amountPaise };
    });
  },
};
