import { DAY_MS, HOUR_MS } from '@dasti/domain/durations';
import { beforeEach, expect, test } from 'vitest';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();
const { backend } = fixture;
let task, refund;

beforeEach(async () => {
  task = await fixture.createTask('cancelled', { runner: null });
  [refund] = await fixture.findRecords('refunds', { taskId: task.id });
});

const readRefund = () => fixture.readRecord(`refunds/${refund.id}`);
const readPaymentState = async () => (await fixture.readRecord(`payments/${task.paymentId}`)).state;
const listGatewayRefunds = () =>
  Object.values(backend.gateway.records.refunds).filter(
    ({ gatewayRef }) => gatewayRef === refund.gatewayRef,
  );

async function sweepWithFaults(faults, delayMs = HOUR_MS) {
  await backend.gateway.setFaults(faults);
  backend.clock.advance(delayMs);
  await backend.runSweep();
}

test('is recorded by the cancellation, before the gateway is called', () => {
  expect(refund).toMatchObject({ state: 'pending', amountPaise: 389_40, refundRef: null });
  expect(listGatewayRefunds()).toEqual([]);
});

test("is completed by its job with the gateway's reference", async () => {
  await backend.runJobs();
  const [{ refundRef }] = listGatewayRefunds();
  expect(await readRefund()).toMatchObject({ state: 'succeeded', refundRef });
  expect(await readPaymentState()).toBe('refunded');
});

test('is completed by the sweep when its job never ran', async () => {
  await sweepWithFaults({});
  expect((await readRefund()).state).toBe('succeeded');
});

test('is paid once when the first reply is lost', async () => {
  await sweepWithFaults({ refund: 'lostReply' });
  expect((await readRefund()).state).toBe('pending');
  await sweepWithFaults({});
  expect((await readRefund()).state).toBe('succeeded');
  expect(listGatewayRefunds()).toHaveLength(1);
});

test("stays pending until an asynchronous gateway's webhook", async () => {
  await sweepWithFaults({ refundStatus: 'pending' });
  expect(await readPaymentState()).toBe('paid');
  await backend.gateway.completeRefund(listGatewayRefunds()[0].idempotencyKey, 'succeeded');
  expect(await readPaymentState()).toBe('refunded');
});

test('is sent under a new key after a definite failure', async () => {
  await sweepWithFaults({ refundStatus: 'failed' });
  await sweepWithFaults({});
  expect(listGatewayRefunds().map(({ status }) => status)).toEqual(['failed', 'succeeded']);
});

test('keeps its key when the failure of an earlier key is reported again', async () => {
  await sweepWithFaults({ refundStatus: 'failed' });
  await sweepWithFaults({ refundStatus: 'pending' });
  await backend.gateway.completeRefund(listGatewayRefunds()[0].idempotencyKey, 'failed');
  expect((await readRefund()).keyVersion).toBe(2);
});

test('reaches the operator once, after three failures', async () => {
  const stuckStates = [];
  for (let attemptCount = 1; attemptCount <= 4; attemptCount += 1) {
    await sweepWithFaults({ refund: 'timeout' });
    stuckStates.push((await readRefund()).stuckAt !== null);
  }
  await backend.runJobs();
  expect(stuckStates).toEqual([false, false, true, true]);
  expect(
    await fixture.findRecords('notices', { taskId: task.id, kind: 'refund_stuck' }),
  ).toMatchObject([{ userId: fixture.operator.id }]);
});

test('is stuck after three days without a confirmation', async () => {
  await sweepWithFaults({ refundStatus: 'pending' }, 3 * DAY_MS);
  expect((await readRefund()).stuckAt).toBe(backend.clock.now());
});

test("is no longer stuck after the operator's successful retry", async () => {
  await sweepWithFaults({ refund: 'timeout' }, 3 * DAY_MS);
  await backend.gateway.setFaults({});
  const result = await fixture.callAsOperator('payments.retryRefund', { refundId: refund.id });
  expect(result).toEqual({ state: 'succeeded' });
  expect((await readRefund()).stuckAt).toBeNull();
});
