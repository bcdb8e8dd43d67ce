import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dasti/domain/durations';
import { createAdvocate } from '../../dev/scenarios/people.js';
import { createRefusedRefund } from '../../dev/scenarios/refunds.js';
import { createDraft, createTaskInStatus, startPayment } from '../../dev/scenarios/tasks.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getExactText } from './support/locators.js';
import { submitSheet } from './support/operatorDesk.js';

test('Needs Attention lists each waiting item with its age', async ({
  backend,
  advocate,
  runner,
  createTask,
  openDesk,
}) => {
  const overdueTask = await createTask('accepted');
  backend.clock.advance(DAY_MS);
  const unacceptedTask = await createTask('posted');
  const lateTask = await createTask('on_the_way');
  const blockedTask = await createTask('at_court');
  await backend.call(runner, 'tasks.reportBlocker', {
    taskId: blockedTask.id,
    reason: 'papers_missing',
  });
  await backend.call(advocate, 'disputes.openDispute', {
    taskId: overdueTask.id,
    text: 'The runner has not replied since yesterday.',
  });
  await backend.call(advocate, 'account.requestDeletion', {});
  await createAdvocate(backend, { fullName: 'Farah Khan', verification: 'pending' });
  await backend.runJobs();
  backend.clock.advance(5 * HOUR_MS + MINUTE_MS);
  await backend.runSweep();

  const page = await openDesk('/');

  const expectedRows = [
    ['Due today, no runner', unacceptedTask.reference, '5 hours ago'],
    ['Runner not at court yet', lateTask.reference, '1 hour ago'],
    ["Runner can't complete", blockedTask.reference, '5 hours ago'],
    ['Past their filing date', overdueTask.reference, '14 hours ago'],
    ['Open disputes', overdueTask.reference, '5 hours ago'],
    ['IDs to review', 'Farah Khan', '5 hours ago'],
    ['Deletion requests', 'Anita Sharma', '5 hours ago'],
  ];
  for (const [groupName, name, age] of expectedRows) {
    await expect(
      page.getByRole('group', { name: groupName }).getByRole('button', { name }),
    ).toContainText(age);
  }
  await expect(getExactText(page, '7 items need you')).toBeVisible();
  await checkScreen(page, 'operator-attention');
});

test('an unanswered payment is settled from its row', async ({ backend, advocate, openDesk }) => {
  const task = await createDraft(backend, { advocate });
  const { gatewayRef } = await startPayment(backend, { advocate, task });
  await backend.gateway.completePayment(gatewayRef, 'unknown');
  backend.clock.advance(16 * MINUTE_MS);
  await backend.runSweep();
  const page = await openDesk('/');

  await page.getByRole('button', { name: 'Ask the gateway' }).click();
  await expect(page.getByText('Still no answer.')).toBeVisible();
  await checkScreen(page, 'operator-unanswered-payment');
  await backend.gateway.completePayment(gatewayRef, 'paid', { isWebhookLost: true });
  await page.getByRole('button', { name: 'Ask the gateway' }).click();

  await expect(page.getByRole('group', { name: 'Due today, no runner' })).toContainText(
    task.reference,
  );
  await expect(page.getByRole('group', { name: 'Unanswered payments' })).toBeHidden();
});

test('a stuck refund is retried from its row', async ({ backend, advocate, openDesk }) => {
  await backend.gateway.setFaults({ refund: 'timeout' });
  await createTaskInStatus(backend, { advocate, status: 'cancelled' });
  for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) {
    await backend.runJobs();
    backend.clock.advance(HOUR_MS);
    await backend.runSweep();
  }
  const page = await openDesk('/');
  await expect(page.getByRole('group', { name: 'Stuck refunds' })).toContainText('₹389.40');

  await backend.gateway.setFaults({});
  await page.getByRole('button', { name: 'Retry refund' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
});

test('a refund that the gateway refuses is paid by hand', async ({
  backend,
  advocate,
  operator,
  openDesk,
}) => {
  await createRefusedRefund(backend, { advocate, operator });
  await backend.runSweep();
  const page = await openDesk('/');

  await page.getByRole('button', { name: 'Refund by hand' }).click();
  await submitSheet(page, 'Stop retries');
  await expect(page.getByRole('button', { name: 'Retry refund' })).toBeHidden();
  await checkScreen(page, 'operator-manual-refund');
  await page.getByRole('button', { name: 'Record transfer' }).click();
  await submitSheet(page, 'Mark ₹389.40 refunded', { 'Bank reference': 'UTR42' });

  await expect(page.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
});

test('a refund paid by hand is voided and handed back to the gateway', async ({
  backend,
  advocate,
  operator,
  openDesk,
}) => {
  const { id: refundId, taskId } = await createRefusedRefund(backend, { advocate, operator });
  await backend.call(operator, 'payments.takeOverRefund', { refundId });
  await backend.call(operator, 'payments.recordManualRefund', { refundId, bankReference: 'UTR42' });
  const page = await openDesk(`/tasks/${taskId}`);

  await getButton(page, 'Void transfer').click();
  await submitSheet(page, 'Mark ₹389.40 as still owed', { Reason: 'The bank returned it.' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Hand back to the gateway').click();
  await submitSheet(page, 'Resume retries', { Reason: 'The card works again.' });
  await backend.runSweep();

  await expect(page.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
});

test('a stopped sweep is reported until it runs again', async ({ backend, openDesk }) => {
  await backend.runSweep();
  backend.clock.advance(HOUR_MS);
  const page = await openDesk('/');
  await expect(page.getByRole('alert')).toContainText('The sweep has stopped');
  await expect(getExactText(page, 'All clear')).toBeHidden();
  await checkScreen(page, 'operator-stopped-sweep');

  await backend.runSweep();

  await expect(page.getByRole('alert')).toBeHidden();
});
