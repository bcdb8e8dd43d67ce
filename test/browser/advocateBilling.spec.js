import { HOUR_MS } from '@dasti/domain/durations';
import { createTaskInStatus } from '../../dev/scenarios/tasks.js';
import { findRecords } from '../support/storedRecords.js';
import { downloadText } from './support/files.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getExactText, getTaskCard } from './support/locators.js';

test('Billing totals the month and leads to the statement, tax documents and filing record', async ({
  backend,
  advocate,
  createTask,
  openApp,
}) => {
  const task = await createTask('done', { courtFeePaise: 50_00 });
  await createTaskInStatus(backend, { advocate, status: 'cancelled' });
  const page = await openApp(advocate, { path: '/billing' });
  await expect(getExactText(page, 'Paid ₹828.80 · Refunded ₹389.40')).toBeVisible();
  await expect(getTaskCard(page, task)).toContainText('₹439.40');
  await expect(getTaskCard(page, task)).toContainText(task.caseTitle);
  await checkScreen(page, 'billing');

  expect(await downloadText(page, /^Statement/)).toMatch(/CS DJ\/123\/2024.*439\.4/);
  await page.getByRole('tab', { name: 'Invoices' }).click();
  expect(await downloadText(page, /^Credit note/)).toMatch(/^%PDF/);

  await page.getByRole('tab', { name: 'Payments' }).click();
  await getTaskCard(page, task).click();
  expect(await downloadText(page, /^Filing record/)).toMatch(/^%PDF/);
  expect(await downloadText(page, /^Tax invoice/)).toMatch(/^%PDF/);
  await checkScreen(page, 'task-paperwork');
});

test('a refund shows as on its way, and then with its reference', async ({
  backend,
  advocate,
  openApp,
  advanceClock,
}) => {
  backend.gateway.setFaults({ refund: 'timeout' });
  const task = await createTaskInStatus(backend, { advocate, status: 'cancelled' });
  const page = await openApp(advocate, { path: '/billing' });
  await page.getByRole('tab', { name: 'Refunds' }).click();
  await expect(getTaskCard(page, task)).toContainText('Refund on its way');

  backend.gateway.setFaults({});
  await advanceClock(HOUR_MS);
  await backend.runSweep();

  const [{ refundRef }] = await findRecords(backend, 'refunds');
  await expect(getTaskCard(page, task)).toContainText(refundRef);
});
