import { DAY_MS } from '@dasti/domain/durations';
import { PAYMENT_CONFIRMATION_TIMEOUT_MS } from '@dasti/domain/limits';
import { beforeEach, expect, test } from 'vitest';
import { attachDocument, buildDraftInput } from '../../../dev/scenarios/tasks.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();
const { backend, advocate } = fixture;
let task, paymentId, gatewayRef;

beforeEach(async () => {
  task = await fixture.createTask('draft');
  ({ paymentId, gatewayRef } = await fixture.startPayment(task));
  await backend.gateway.completePayment(gatewayRef, 'unknown');
  backend.clock.advance(PAYMENT_CONFIRMATION_TIMEOUT_MS);
});

async function expectLateChargeRefunded(cause, amountPaise = 389_40) {
  await backend.gateway.completePayment(gatewayRef, 'paid', { amountPaise });
  await backend.runJobs();

  expect(await fixture.findRecords('refunds', { taskId: task.id })).toMatchObject([
    { paymentId, cause, amountPaise, state: 'succeeded' },
  ]);
  expect((await fixture.readRecord(`payments/${paymentId}`)).state).toBe('refunded');
  expect((await fixture.readTask(task))?.paymentId).not.toBe(paymentId);
  expect(
    await fixture.findRecords('notices', { taskId: task.id, kind: 'payment_unused' }),
  ).toMatchObject([{ userId: advocate.id, params: { amountPaise } }]);
}

test('refunds a charge for a task that a second payment posted', async () => {
  const secondPayment = await fixture.startPayment(task);
  await backend.gateway.completePayment(secondPayment.gatewayRef, 'paid');
  await expectLateChargeRefunded('duplicate_payment');
});

test('refunds a charge for a draft whose content was edited', async () => {
  const edit = buildDraftInput(backend, { taskId: task.id, courtFeePaise: 500_00 });
  await backend.call(advocate, 'drafts.saveDraft', edit);
  await expectLateChargeRefunded('draft_changed');
});

test('refunds a charge for a draft whose documents changed', async () => {
  await attachDocument(backend, { advocate, taskId: task.id });
  await expectLateChargeRefunded('draft_changed');
});

test('refunds a charge for a draft whose document was removed', async () => {
  const [{ id: documentId }] = await fixture.findRecords(`tasks/${task.id}/documents`);
  await backend.call(advocate, 'files.removeDocument', { taskId: task.id, documentId });
  await expectLateChargeRefunded('draft_changed');
});

test('refunds a charge for a discarded draft', async () => {
  await backend.call(advocate, 'drafts.discardDraft', { taskId: task.id });
  await expectLateChargeRefunded('draft_discarded');
});

test('refunds a charge that arrives after the filing date', async () => {
  backend.clock.advance(DAY_MS);
  await expectLateChargeRefunded('filing_date_passed');
});

test('refunds what was charged when it differs from the quote', async () => {
  await expectLateChargeRefunded('amount_mismatch', 389_39);
});

test('refunds a charge of a suspended advocate', async () => {
  await fixture.callAsOperator('people.suspendUser', { userId: advocate.id, reason: 'Fake ID' });
  await expectLateChargeRefunded('account_inactive');
  await fixture.callAsOperator('people.restoreUser', { userId: advocate.id });
});

test('posts an unchanged draft on a late charge', async () => {
  await backend.call(advocate, 'drafts.saveDraft', buildDraftInput(backend, { taskId: task.id }));
  await backend.gateway.completePayment(gatewayRef, 'paid');
  expect(await fixture.readTask(task)).toMatchObject({ status: 'posted', paymentId });
});
