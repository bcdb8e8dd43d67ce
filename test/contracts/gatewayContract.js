import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';

const AMOUNT_PAISE = 389_40;

/**
 * What Dasti requires of a Gateway. `createHarness()` resolves to `{ gateway, payOrder, failOrder,
 * completeRefund }`. `payOrder(gatewayRef)`, `failOrder(gatewayRef)` and `completeRefund(report)`
 * act in the provider's sandbox and resolve to the webhook that it sent, as `{ rawBody, headers }`.
 */
export function describeGatewayContract(name, createHarness) {
  describe(`Gateway contract: ${name}`, () => {
    let harness, gateway, order, gatewayRef;

    beforeEach(async () => {
      harness = await createHarness();
      gateway = harness.gateway;
      order = { paymentId: randomUUID(), amountPaise: AMOUNT_PAISE };
      ({ gatewayRef } = await gateway.createOrder(order));
    });

    const getStatus = async () => (await gateway.getPayment({ gatewayRef })).status;
    const requestRefund = (amountPaise, idempotencyKey = randomUUID()) =>
      gateway.refund({ gatewayRef, amountPaise, idempotencyKey });

    describe('payments', () => {
      test('gives each order its own gatewayRef', async () => {
        const otherOrder = await gateway.createOrder({ ...order, paymentId: randomUUID() });
        expect(otherOrder.gatewayRef).not.toBe(gatewayRef);
      });

      test('reports a new order as unattempted', async () => {
        expect(await getStatus()).toBe('unattempted');
      });

      test('reports a charge with its paymentId and amount', async () => {
        await harness.payOrder(gatewayRef);
        const expectedReport = { ...order, gatewayRef, status: 'paid' };
        expect(await gateway.getPayment({ gatewayRef })).toEqual(expectedReport);
      });

      test('reports a failed attempt', async () => {
        await harness.failOrder(gatewayRef);
        expect(await getStatus()).toBe('failed');
      });

      test('reports a charge that follows a failed attempt', async () => {
        await harness.failOrder(gatewayRef);
        await harness.payOrder(gatewayRef);
        expect(await getStatus()).toBe('paid');
      });

      test('rejects an unknown gatewayRef', async () => {
        await expect(gateway.getPayment({ gatewayRef: 'unknown' })).rejects.toThrow();
      });
    });

    describe('webhooks', () => {
      test.each([
        ['payOrder', 'paid'],
        ['failOrder', 'failed'],
      ])('parses the webhook of %s', async (methodName, status) => {
        const webhook = await harness[methodName](gatewayRef);
        expect(await gateway.parseWebhook(webhook)).toEqual({
          type: 'payment',
          report: { ...order, gatewayRef, status },
        });
      });

      test('verifies the signature over the raw body, not over the parsed one', async () => {
        const { rawBody, headers } = await harness.payOrder(gatewayRef);
        expect(await gateway.parseWebhook({ rawBody: `${rawBody} `, headers })).toBeNull();
      });

      test('returns null without a signature', async () => {
        const { rawBody } = await harness.payOrder(gatewayRef);
        expect(await gateway.parseWebhook({ rawBody, headers: {} })).toBeNull();
      });
    });

    describe('refunds', () => {
      beforeEach(async () => {
        await harness.payOrder(gatewayRef);
      });

      test('returns the same refund for a repeated idempotencyKey', async () => {
        const { refundRef, idempotencyKey } = await requestRefund(100_00);
        expect((await requestRefund(100_00, idempotencyKey)).refundRef).toBe(refundRef);
      });

      test('returns the current status for a repeated idempotencyKey', async () => {
        const report = await requestRefund(AMOUNT_PAISE);
        await harness.completeRefund(report);
        expect((await requestRefund(AMOUNT_PAISE, report.idempotencyKey)).status).toBe('succeeded');
      });

      test('makes a separate partial refund for each idempotencyKey', async () => {
        const { refundRef } = await requestRefund(100_00);
        expect((await requestRefund(100_00)).refundRef).not.toBe(refundRef);
      });

      test('rejects a refund above what is left of the charge', async () => {
        await requestRefund(AMOUNT_PAISE);
        await expect(requestRefund(1_00)).rejects.toThrow();
      });

      test("parses a refund's webhook with its idempotencyKey", async () => {
        const idempotencyKey = randomUUID();
        const report = await requestRefund(AMOUNT_PAISE, idempotencyKey);
        expect(await gateway.parseWebhook(await harness.completeRefund(report))).toEqual({
          type: 'refund',
          report: { idempotencyKey, refundRef: report.refundRef, status: 'succeeded' },
        });
      });
    });
  });
}
