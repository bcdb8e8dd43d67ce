import { randomBytes } from 'node:crypto';
import { hasValidSignature, signWebhook } from './webhookSignature.js';

const PAYMENT_STATUS_BY_OUTCOME = { paid: 'paid', failed: 'failed', unknown: 'pending' };

const generateRef = (prefix) => `${prefix}_${randomBytes(8).toString('hex')}`;

function toPaymentReport({ paymentId, gatewayRef, status, amountPaise }) {
  return { paymentId, gatewayRef, status, amountPaise };
}

function toRefundReport({ idempotencyKey, refundRef, status }) {
  return { idempotencyKey, refundRef, status };
}

/**
 * An in-memory Gateway, with controls that play the payer and the bank. `records` is JSON-safe and
 * mutated in place, so a caller can persist it.
 */
export function createStandInGateway({ clock, records = {} }) {
  records.payments ??= {};
  records.refunds ??= {};
  const webhookSecret = randomBytes(32);
  let handleWebhook = async () => {};
  let faults = {};

  function throwIfFaulty(methodName, fault = 'timeout') {
    if (faults[methodName] === fault) throw new Error(`Gateway ${methodName} timed out.`);
  }

  function getPaymentRecord(gatewayRef) {
    const payment = records.payments[gatewayRef];
    if (!payment) throw new Error(`Unknown gatewayRef ${gatewayRef}.`);
    return payment;
  }

  function getRefundablePaise({ gatewayRef, status, amountPaise }) {
    if (status !== 'paid') return 0;
    return Object.values(records.refunds)
      .filter((refund) => refund.gatewayRef === gatewayRef && refund.status !== 'failed')
      .reduce((remainingPaise, refund) => remainingPaise - refund.amountPaise, amountPaise);
  }

  function createRefundRecord({ gatewayRef, amountPaise, idempotencyKey }) {
    const refundablePaise = getRefundablePaise(getPaymentRecord(gatewayRef));
    if (amountPaise > refundablePaise) {
      throw new Error(`amountPaise ${amountPaise} exceeds the refundable ${refundablePaise}.`);
    }
    const status = faults.refundStatus ?? 'succeeded';
    return { refundRef: generateRef('rfnd'), gatewayRef, amountPaise, idempotencyKey, status };
  }

  const sendWebhook = (event) => handleWebhook(signWebhook(webhookSecret, event));

  const gateway = {
    async createOrder({ paymentId, amountPaise }) {
      throwIfFaulty('createOrder');
      const gatewayRef = generateRef('pay');
      const order = { paymentId, gatewayRef, amountPaise, createdAt: clock.now() };
      records.payments[gatewayRef] = { ...order, status: 'unattempted' };
      throwIfFaulty('createOrder', 'lostReply');
      return { gatewayRef };
    },

    async getPayment({ gatewayRef }) {
      throwIfFaulty('getPayment');
      return toPaymentReport(getPaymentRecord(gatewayRef));
    },

    async refund(request) {
      throwIfFaulty('refund');
      records.refunds[request.idempotencyKey] ??= createRefundRecord(request);
      throwIfFaulty('refund', 'lostReply');
      return toRefundReport(records.refunds[request.idempotencyKey]);
    },

    async parseWebhook(webhook) {
      return hasValidSignature(webhookSecret, webhook) ? JSON.parse(webhook.rawBody) : null;
    },
  };

  const controls = {
    records,

    setWebhookHandler(handler) {
      handleWebhook = handler;
    },

    /**
     * Replaces the faults. `createOrder`, `getPayment` and `refund` take 'timeout' (no effect); the
     * first and last also take 'lostReply' (fails after the effect). `refundStatus` is the status
     * of new refunds: 'pending' or 'failed'.
     */
    async setFaults(nextFaults) {
      faults = nextFaults;
    },

    /** `outcome` is 'paid', 'failed' or 'unknown'. `amountPaise` overrides the ordered amount. */
    async completePayment(gatewayRef, outcome, { amountPaise, isWebhookLost = false } = {}) {
      const payment = getPaymentRecord(gatewayRef);
      if (payment.status !== 'paid') {
        payment.status = PAYMENT_STATUS_BY_OUTCOME[outcome];
        payment.amountPaise = amountPaise ?? payment.amountPaise;
      }
      if (payment.status === 'pending' || isWebhookLost) return;
      await sendWebhook({ type: 'payment', report: toPaymentReport(payment) });
    },

    /** Ends a pending refund with `status` 'succeeded' or 'failed'. */
    async completeRefund(idempotencyKey, status) {
      const refund = records.refunds[idempotencyKey];
      if (refund.status === 'pending') refund.status = status;
      await sendWebhook({ type: 'refund', report: toRefundReport(refund) });
    },

    async listPendingPayments() {
      return Object.values(records.payments).filter(({ status }) => status === 'pending');
    },
  };

  return { ...gateway, ...controls };
}
