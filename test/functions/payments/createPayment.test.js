import { expect, test } from 'vitest';
import { createBackend } from '../../../dev/scenarios/createBackend.js';
import { buildDraftInput } from '../../../dev/scenarios/tasks.js';
import { collectOutcomes } from '../../support/collectOutcomes.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

function createPayment(task, input, backend = fixture.backend) {
  const defaults = { taskId: task.id, expectedTotalPaise: 389_40 };
  return backend.call(fixture.advocate, 'payments.createPayment', { ...defaults, ...input });
}

test('orders the quoted total, court fee included, and leaves the task a draft', async () => {
  const task = await fixture.createTask('draft', { courtFeePaise: 50_00 });
  const { paymentId, gatewayRef } = await createPayment(task, { expectedTotalPaise: 439_40 });

  expect(fixture.backend.gateway.records.payments[gatewayRef].amountPaise).toBe(439_40);
  expect(await fixture.readTask(task)).toMatchObject({
    status: 'draft',
    pendingPayment: { id: paymentId, baseFeePaise: 30_000 },
  });
});

test('refuses when the deployment has no gateway', async () => {
  const task = await fixture.createTask('draft');
  const backend = createBackend({ ...fixture.backend, gateway: null });
  await expect(createPayment(task, {}, backend)).rejects.toMatchObject({
    code: 'payments_unavailable',
  });
});

test('refuses a draft without a document', async () => {
  const task = await fixture.createTask('draft', { documents: [] });
  await expect(createPayment(task)).rejects.toMatchObject({ code: 'documents_required' });
});

test('refuses an inactive service', async () => {
  const task = await fixture.createTask('draft', { service: 'PF' });
  const fee = { code: 'PF', baseFeePaise: 300_00, runnerPayoutPaise: 200_00, active: false };
  await fixture.callAsOperator('fees.setServiceFee', fee);
  await expect(createPayment(task)).rejects.toMatchObject({ code: 'service_inactive' });
});

test('refuses a stale total and names the current one', async () => {
  const task = await fixture.createTask('draft');
  await expect(createPayment(task, { expectedTotalPaise: 300_00 })).rejects.toMatchObject({
    code: 'price_changed',
    details: { totalPaise: 389_40 },
  });
});

test('freezes the price and the payout against a later fee change', async () => {
  const task = await fixture.createTask('draft', { service: 'EF_IA' });
  const { gatewayRef } = await fixture.startPayment(task);
  const fee = { code: 'EF_IA', baseFeePaise: 900_00, runnerPayoutPaise: 100_00, active: true };
  await fixture.callAsOperator('fees.setServiceFee', fee);
  await fixture.backend.gateway.completePayment(gatewayRef, 'paid');

  expect(await fixture.readTask(task)).toMatchObject({ status: 'posted', payoutPaise: 350_00 });
  expect((await fixture.readRecord(`feeQuotes/${task.id}`)).totalPaise).toBe(649_00);
});

test("freezes the draft's content", async () => {
  const { backend, advocate } = fixture;
  const task = await fixture.createTask('draft');
  await createPayment(task);
  const edit = buildDraftInput(backend, { taskId: task.id, service: 'EF_FRESH' });
  await expect(backend.call(advocate, 'drafts.saveDraft', edit)).rejects.toMatchObject({
    code: 'payment_confirming',
  });
});

test.each(['timeout', 'lostReply'])('stores nothing after a gateway %s', async (fault) => {
  const task = await fixture.createTask('draft');
  await fixture.backend.gateway.setFaults({ createOrder: fault });

  await expect(createPayment(task)).rejects.toMatchObject({ code: 'gateway_unreachable' });
  expect(await fixture.findRecords('payments', { taskId: task.id })).toEqual([]);
  expect((await fixture.readTask(task)).pendingPayment).toBeNull();
});

test('returns the first result to a repeated request, even after the payment failed', async () => {
  const task = await fixture.createTask('draft');
  const firstResult = await createPayment(task, { requestId: 'repeated' });
  await fixture.backend.gateway.completePayment(firstResult.gatewayRef, 'failed');

  expect(await createPayment(task, { requestId: 'repeated' })).toEqual(firstResult);
  expect(await fixture.findRecords('payments', { taskId: task.id })).toHaveLength(1);
});

test('creates one payment for two concurrent requests', async () => {
  const task = await fixture.createTask('draft');
  const outcomes = await collectOutcomes([createPayment(task), createPayment(task)]);
  expect(outcomes).toEqual(['ok', 'payment_confirming']);
});

/** A backend whose gateway runs `changeDraft` before it creates an order. */
function createRacedBackend(changeDraft) {
  const createOrder = (request) =>
    changeDraft().then(() => fixture.backend.gateway.createOrder(request));
  return createBackend({ ...fixture.backend, gateway: { createOrder } });
}

test('refuses a draft that was edited during the gateway call', async () => {
  const { backend, advocate } = fixture;
  const task = await fixture.createTask('draft');
  const edit = buildDraftInput(backend, { taskId: task.id, service: 'EF_FRESH' });
  const racedBackend = createRacedBackend(() => backend.call(advocate, 'drafts.saveDraft', edit));

  await expect(createPayment(task, {}, racedBackend)).rejects.toMatchObject({
    code: 'task_changed',
  });
});

test('succeeds when a write during the gateway call leaves the version as it is', async () => {
  const task = await fixture.createTask('draft');
  const taskReference = fixture.backend.db.doc(`taskDetails/${task.id}`);
  const racedBackend = createRacedBackend(() => taskReference.update({ searchTokens: [] }));

  await expect(createPayment(task, {}, racedBackend)).resolves.toMatchObject({
    amountPaise: 389_40,
  });
});
