import { DAY_MS, HOUR_MS } from '@dasti/domain/durations';
import { toIstDate } from '@dasti/domain/istDates';
import { PAYMENT_CONFIRMATION_TIMEOUT_MS } from '@dasti/domain/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { handleWebhook } from '../../../functions/src/payments/handleWebhook.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();
const { backend } = fixture;
let task, paymentId, gatewayRef;

beforeEach(async () => {
  const filingDate = toIstDate(backend.clock.now() + 7 * DAY_MS);
  task = await fixture.createTask('draft', { filingDate });
  ({ paymentId, gatewayRef } = await fixture.startPayment(task));
});

const readStatus = async () => (await fixture.readTask(task)).status;
const readPayment = () => fixture.readRecord(`payments/${paymentId}`);
const checkPayment = (sheetOutcome) =>
  backend.call(fixture.advocate, 'payments.checkPayment', { paymentId, sheetOutcome });

/** Completes the payment at the gateway and returns its webhook undelivered. */
async function captureWebhook(outcome) {
  const webhooks = [];
  backend.gateway.setWebhookHandler((webhook) => webhooks.push(webhook));
  await backend.gateway.completePayment(gatewayRef, outcome);
  return webhooks[0];
}

describe('webhook', () => {
  test('posts the task', async () => {
    const response = await handleWebhook(backend, await captureWebhook('paid'));
    expect(response).toEqual({ statusCode: 200 });
    expect(await fixture.readTask(task)).toMatchObject({ status: 'posted', paymentId });
  });

  test('is refused when its raw body was changed', async () => {
    const { rawBody, headers } = await captureWebhook('failed');
    const changedWebhook = { rawBody: rawBody.replace('failed', 'paid'), headers };
    expect(await handleWebhook(backend, changedWebhook)).toEqual({ statusCode: 401 });
    expect(await readStatus()).toBe('draft');
  });

  test('is ignored when its gatewayRef is not that of the payment', async () => {
    const otherOrder = await backend.gateway.createOrder({ paymentId, amountPaise: 389_40 });
    await backend.gateway.completePayment(otherOrder.gatewayRef, 'paid');
    expect(await readStatus()).toBe('draft');
  });

  test('cannot undo a charge with a failure that arrives out of order', async () => {
    const failedWebhook = await captureWebhook('failed');
    await handleWebhook(backend, await captureWebhook('paid'));
    await handleWebhook(backend, failedWebhook);
    expect((await readPayment()).state).toBe('paid');
  });

  test("books the charge once when it races with the app's check", async () => {
    const webhook = await captureWebhook('paid');
    await Promise.all([handleWebhook(backend, webhook), checkPayment('paid')]);
    await handleWebhook(backend, webhook);
    expect(await fixture.findRecords('ledgerEntries', { taskId: task.id })).toMatchObject([
      { kind: 'payment', takenPaise: 389_40 },
    ]);
  });
});

describe('checkPayment', () => {
  test('posts the task when the webhook is lost', async () => {
    await captureWebhook('paid');
    expect(await checkPayment('unknown')).toEqual({ outcome: 'paid', surplusCause: null });
    expect(await readStatus()).toBe('posted');
  });

  test("does not post on the sheet's outcome alone", async () => {
    expect((await checkPayment('paid')).outcome).toBe('unknown');
    expect(await readStatus()).toBe('draft');
  });

  test('unlocks the draft when the sheet was closed without an attempt', async () => {
    expect((await checkPayment('failed')).outcome).toBe('failed');
    expect((await fixture.readTask(task)).pendingPayment).toBeNull();
  });

  test('stays unknown when the sheet was closed during an attempt', async () => {
    await backend.gateway.completePayment(gatewayRef, 'unknown');
    expect((await checkPayment('failed')).outcome).toBe('unknown');
  });

  test('stays unknown when the gateway is unreachable', async () => {
    await backend.gateway.setFaults({ getPayment: 'timeout' });
    expect((await checkPayment('failed')).outcome).toBe('unknown');
  });
});

describe('sweep', () => {
  async function sweepAfter(delayMs) {
    backend.clock.advance(delayMs);
    await backend.runSweep();
    await backend.runJobs();
  }

  test('posts the task when the webhook is lost', async () => {
    await captureWebhook('paid');
    await backend.runSweep();
    expect(await readStatus()).toBe('posted');
  });

  test('flags an unanswered payment at 15 minutes and not before', async () => {
    await backend.gateway.completePayment(gatewayRef, 'unknown');
    await sweepAfter(PAYMENT_CONFIRMATION_TIMEOUT_MS - 1);
    expect((await readPayment()).unansweredAt).toBeNull();
    await sweepAfter(1);
    expect((await readPayment()).unansweredAt).toBe(backend.clock.now());
  });

  test('alerts the operator and the advocate once while the gateway is unreachable', async () => {
    await backend.gateway.setFaults({ getPayment: 'timeout' });
    await sweepAfter(HOUR_MS);
    await sweepAfter(HOUR_MS);
    expect(await fixture.listRecipientIds(task, 'payment_unconfirmed')).toEqual(
      [fixture.advocate.id, fixture.operator.id].sort(),
    );
  });

  test('fails an order that nobody attempted, without alerting the operator', async () => {
    await sweepAfter(PAYMENT_CONFIRMATION_TIMEOUT_MS);
    expect(await readPayment()).toMatchObject({ state: 'failed', unansweredAt: null });
    expect(await fixture.listRecipientIds(task, 'payment_failed')).toEqual([fixture.advocate.id]);
  });

  test('finds a failed payment that turned paid days later', async () => {
    await backend.gateway.completePayment(gatewayRef, 'failed');
    await sweepAfter(DAY_MS);
    await captureWebhook('paid');
    await sweepAfter(2 * DAY_MS);
    expect(await readStatus()).toBe('posted');
  });

  test('stops checking a failed payment that the gateway no longer knows after 30 days', async () => {
    await backend.gateway.completePayment(gatewayRef, 'failed');
    delete backend.gateway.records.payments[gatewayRef];
    await sweepAfter(29 * DAY_MS);
    expect((await readPayment()).nextCheckAt).toBe(backend.clock.now() + DAY_MS);
    await sweepAfter(DAY_MS);
    expect((await readPayment()).nextCheckAt).toBeNull();
  });

  describe('for a payment that stays pending', () => {
    beforeEach(async () => {
      await backend.gateway.completePayment(gatewayRef, 'unknown');
      await sweepAfter(PAYMENT_CONFIRMATION_TIMEOUT_MS);
    });

    test('fails it after 3 days in Needs Attention and not before', async () => {
      await sweepAfter(3 * DAY_MS - HOUR_MS);
      expect((await readPayment()).state).toBe('created');
      await sweepAfter(HOUR_MS);
      expect(await readPayment()).toMatchObject({ state: 'failed', unansweredAt: null });
    });

    test('releases the draft and notifies the advocate at the timeout', async () => {
      await sweepAfter(3 * DAY_MS);
      expect((await fixture.readTask(task)).pendingPayment).toBeNull();
      expect(await fixture.listRecipientIds(task, 'payment_failed')).toEqual([fixture.advocate.id]);
    });

    test('posts the task when it turns paid after the timeout', async () => {
      await sweepAfter(3 * DAY_MS);
      await captureWebhook('paid');
      await sweepAfter(DAY_MS);
      expect(await readStatus()).toBe('posted');
    });

    test('refunds a charge that it finds after a lost webhook and a 60-day outage', async () => {
      await sweepAfter(3 * DAY_MS);
      await captureWebhook('paid');
      await backend.gateway.setFaults({ getPayment: 'timeout' });
      await sweepAfter(60 * DAY_MS);
      await backend.gateway.setFaults({});
      await sweepAfter(DAY_MS);
      expect((await readPayment()).state).toBe('refunded');
    });

    test('stops checking once the gateway reports a failure', async () => {
      await sweepAfter(14 * DAY_MS);
      await captureWebhook('failed');
      await sweepAfter(DAY_MS);
      expect((await readPayment()).nextCheckAt).toBeNull();
    });
  });

  test('stops checking a failed payment after 14 days', async () => {
    await backend.gateway.completePayment(gatewayRef, 'failed');
    await sweepAfter(14 * DAY_MS);
    expect((await readPayment()).nextCheckAt).toBeNull();
  });
});
