import { DomainError } from '@dasti/domain/errors';
import { quoteFees } from '@dasti/domain/fees';
import * as z from 'zod/mini';
import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';
import { commitCommand, runTransaction } from '../core/unitOfWork.js';
import { loadDocuments } from '../files/documentStore.js';
import { toTaskLink } from '../tasks/taskLink.js';
import { assertTaskAction, loadTask, updateTaskDetails } from '../tasks/taskStore.js';
import { hashDraft } from './draftHash.js';
import { assertGateway, callGateway } from './gateway.js';

async function priceDraft(unit, { taskId, expectedTotalPaise }) {
  const task = await loadTask(unit, taskId);
  assertTaskAction(unit, task, 'pay');
  const serviceType = await unit.get(`serviceTypes/${task.service}`);
  if (!serviceType?.active) throw new DomainError('service_inactive');
  const { baseFeePaise, runnerPayoutPaise } = serviceType;
  const quote = quoteFees({ baseFeePaise, courtFeePaise: task.courtFeePaise });
  if (quote.totalPaise !== expectedTotalPaise) {
    throw new DomainError('price_changed', { totalPaise: quote.totalPaise });
  }
  return { task, quote, payoutPaise: runnerPayoutPaise };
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
    const paymentId = await runTransaction(context, async (unit) => {
      await priceDraft(unit, input);
      return unit.generateId();
    });
    const request = { paymentId, amountPaise };
    const order = await callGateway(context, { method: 'createOrder', request, taskId });
    if (!order) throw new DomainError('gateway_unreachable');
    const { gatewayRef } = order;

    return commitCommand(context, async (unit) => {
      const { task, quote, payoutPaise } = await priceDraft(unit, input);
      const documents = await loadDocuments(unit, taskId);
      if (documents.length === 0) throw new DomainError('documents_required');
      unit.create(
        `payments/${paymentId}`,
        buildPayment({ task, documents, quote, payoutPaise, gatewayRef, now: unit.now }),
      );
      updateTaskDetails(unit, task, { pendingPayment: { id: paymentId, startedAt: unit.now } });
      return { paymentId, gatewayRef, amountPaise };
    });
  },
};
