import { DAY_MS } from '@dasti/domain/durations';
import { AUTO_CONFIRM_DELAY_MS } from '@dasti/domain/limits';
import { runTaskCommand } from '../../dev/scenarios/tasks.js';
import { blockBackend } from './support/blockBackend.js';
import { downloadBytes } from './support/files.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getTaskCard, getVisibleText, openTab } from './support/locators.js';

const EARNINGS_PAGE = { path: '/earnings' };

test('an amount awaits confirmation, then becomes a pending line that is kept offline', async ({
  backend,
  baseURL,
  runner,
  createTask,
  openApp,
  advanceClock,
}) => {
  const task = await createTask('submitted', { courtFeePaise: 150_00 });
  const page = await openApp(runner, EARNINGS_PAGE);
  const line = getTaskCard(page, task);
  await expect(line).toContainText(/₹350.*Awaiting confirmation.*Confirms itself on 13 Jan 2027/);
  await expect(page.getByRole('group', { name: 'Pending: ₹0' })).toBeVisible();

  await advanceClock(AUTO_CONFIRM_DELAY_MS);
  await backend.runSweep();

  await expect(line).toContainText(/₹350.*Pending.*Includes ₹150 court fee/);
  await expect(getButton(page, 'Jan: ₹350')).toBeVisible();

  await blockBackend(page, baseURL);
  await page.reload();
  await expect(getVisibleText(page, /Saved copy from 13 Jan 2027/)).toBeVisible();
  await expect(line).toContainText('Pending');
  await expect(getButton(page, 'Jan: ₹350')).toBeVisible();
  await checkScreen(page, 'earnings-offline');
});

test('a runner gives a UPI ID and sees the payout in Earnings and in the statement', async ({
  backend,
  operator,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('done');
  const page = await openApp(runner, EARNINGS_PAGE);
  const upiIdField = page.getByRole('textbox', { name: 'UPI ID' });
  await getButton(page, /^Add your UPI ID/).click();
  await upiIdField.fill('ravi@example.com');
  await getButton(page, 'Save UPI ID').click();
  await expect(page.getByRole('alert')).toContainText('e-mail address');
  await checkScreen(page, 'earnings-upi-sheet');
  await upiIdField.fill(' Ravi.Kumar@OKBank ');
  await getButton(page, 'Save UPI ID').click();
  await expect(getButton(page, /^UPI ID.*ravi\.kumar@okbank/)).toBeVisible();

  const { payoutId } = await backend.call(operator, 'payouts.startPayout', { runnerId: runner.id });
  await backend.call(operator, 'payouts.markPayoutPaid', {
    payoutId,
    bankReference: 'UTR701122334455',
  });

  await expect(getVisibleText(page, 'To ravi.kumar@okbank')).toBeVisible();
  await checkScreen(page, 'earnings-payouts');
  const statement = String(await downloadBytes(page, getButton(page, 'Statement (CSV)')));
  expect(statement).toMatch(new RegExp(`${task.reference}.*200.*UTR701122334455`));
  await openTab(page, 'By task');
  await expect(getTaskCard(page, task)).toContainText(/₹200.*Paid.*UTR701122334455/);
  await checkScreen(page, 'earnings');
});

test('each month has its own total, and a reversal counts in the month when it is made', async ({
  backend,
  operator,
  runner,
  createTask,
  openApp,
  advanceClock,
}) => {
  const januaryTask = await createTask('done');
  await advanceClock(28 * DAY_MS);
  await createTask('done', { service: 'EF_FRESH' });
  await runTaskCommand(backend, operator, 'oversight.refundTask', {
    taskId: januaryTask.id,
    reason: 'Wrong order copied.',
    payRunner: false,
  });
  const page = await openApp(runner, EARNINGS_PAGE);

  await expect(getButton(page, 'Feb: ₹400')).toBeVisible();
  await expect(getTaskCard(page, januaryTask)).toContainText(/Taken back after a refund.*−₹200/);
  await getTaskCard(page, januaryTask).scrollIntoViewIfNeeded();
  await checkScreen(page, 'earnings-lines');

  await getButton(page, 'Jan: ₹200').click();
  await expect(getVisibleText(page, 'Earned in January 2027')).toBeVisible();
  await expect(getButton(page, /DS-/)).toContainText([/Certified Copy.*₹200/]);
});
