import { downloadText } from './support/files.js';
import { checkScreen, expect, test as baseTest } from './support/fixtures.js';
import { getExactText } from './support/locators.js';
import { openSection, submitSheet } from './support/operatorDesk.js';

const test = baseTest.extend({
  /** Opens Payouts with ₹200 owed to `runner`, who has a UPI ID. */
  openPayouts: ({ backend, runner, createTask, openDesk }, use) =>
    use(async () => {
      await createTask('done');
      await backend.call(runner, 'earnings.setUpiId', { upiId: 'ravi@okbank' });
      return openDesk('/payouts');
    }),
});

async function startPayout(page) {
  await page.getByRole('button', { name: 'Start payout' }).click();
  await submitSheet(page, 'Reserve ₹200');
}

test('a payout is started, exported and marked paid', async ({ openPayouts }) => {
  const page = await openPayouts();
  const runnerCard = page.getByRole('group', { name: 'Ravi Kumar' });
  await expect(runnerCard).toContainText('ravi@okbank');
  await checkScreen(page, 'operator-payouts-owed');

  await startPayout(page);
  expect(await downloadText(page, 'Export 1 payout as CSV')).toMatch(/ravi@okbank.*200/);
  await checkScreen(page, 'operator-payouts-started');
  await page.getByRole('button', { name: 'Mark paid' }).click();
  await submitSheet(page, 'Mark ₹200 paid', { 'Bank reference': 'UTR123456789' });

  await page.getByRole('tab', { name: 'Paid' }).click();
  await expect(runnerCard).toContainText('UTR123456789');
});

test('an amount that changed after the list loaded is shown before it is reserved', async ({
  createTask,
  openPayouts,
}) => {
  const page = await openPayouts();
  await page.getByRole('button', { name: 'Start payout' }).click();
  await createTask('done');

  await page.getByRole('button', { name: 'Reserve ₹200' }).click();
  await expect(page.getByRole('alert')).toContainText('nothing was reserved');
  await checkScreen(page, 'operator-payout-changed');
  await submitSheet(page, 'Reserve ₹400');

  await expect(page.getByRole('button', { name: 'Mark paid' })).toBeVisible();
});

test('a released payout is owed again', async ({ openPayouts }) => {
  const page = await openPayouts();
  await startPayout(page);

  await page.getByRole('button', { name: 'Release' }).click();
  await submitSheet(page, 'Release', { Reason: 'The bank refused the transfer.' });

  await page.getByRole('tab', { name: 'Owed' }).click();
  await expect(page.getByRole('group', { name: 'Ravi Kumar' })).toContainText('₹200');
});

test('Books add up and agree with the invoice register', async ({
  backend,
  createTask,
  openDesk,
}) => {
  for (const status of ['done', 'posted', 'cancelled']) {
    await createTask(status);
  }
  await backend.runJobs();
  const page = await openDesk('/books');

  await expect(page.getByRole('group', { name: 'Where it went' })).toContainText(
    [
      'Refunded₹389.40',
      'Held for open tasks₹330.00',
      'Owed to runners₹200.00',
      'Paid to runners₹0.00',
      'GST₹118.80',
      'Margin₹130.00',
      'Taken₹1,168.20',
    ].join(''),
  );
  await expect(page.getByRole('img', { name: '11: ₹1,168.20' })).toBeVisible();
  await checkScreen(page, 'operator-books');
  const register = await downloadText(page, 'Export CSV');
  expect(register.match(/-?389\.40/g).sort()).toEqual(['-389.40', '389.40', '389.40', '389.40']);
  await checkScreen(page, 'operator-invoice-register');
});

test('a fee change is validated, saved and logged', async ({ openDesk }) => {
  const page = await openDesk('/fees');
  const feeRow = page.getByRole('button', { name: 'Certified Copy' });
  await feeRow.click();

  await page.getByRole('textbox', { name: 'Base fee' }).fill('₹ 300');
  await page.getByRole('textbox', { name: 'Runner payout' }).fill('301');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/payout/i);
  await checkScreen(page, 'operator-fee-sheet');
  await submitSheet(page, 'Save', { 'Runner payout': '210' });

  await expect(feeRow).toContainText('Runner gets ₹210₹300');
  await checkScreen(page, 'operator-fees');
  await openSection(page, 'Audit Log');
  await expect(getExactText(page, 'Certified Copy · base fee ₹300 · payout ₹210')).toBeVisible();
  await checkScreen(page, 'operator-audit-log');
});
