import { createAdvocate, createRunner, ensureOperator } from '../../dev/scenarios/people.js';
import { findRecords, readRunnerProfile, readUser } from '../support/storedRecords.js';
import { readStoredText } from './support/deviceStorage.js';
import { chooseFile, createPhotoFile } from './support/files.js';
import { checkScreen, expect, readTexts, signIn, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';

const clickButton = (scope, name) => scope.getByRole('button', { name }).click();

test('a runner changes their phone, photo and courts', async ({ backend, openApp }) => {
  const runner = await createRunner(backend, { courts: ['TIS_HAZARI', 'ROHINI'] });
  const page = await openApp(runner, { path: '/profile' });
  const sheet = page.getByRole('dialog');
  await expect(page.getByText(runner.email)).toBeVisible();
  await checkScreen(page, 'profile-runner');

  await clickButton(page, 'Mobile number');
  await sheet.getByRole('textbox', { name: 'Mobile number' }).fill('9100000002');
  await clickButton(sheet, 'Save');
  await expect(page.getByText('+91 91000 00002')).toBeVisible();

  await clickButton(page, 'Your photo');
  await chooseFile(page, getButton(sheet, 'Take photo'), await createPhotoFile('Portrait'));
  await clickButton(sheet, 'Save');
  await expect(page.getByText('Advocates see it beside your first name.')).toBeVisible();

  await clickButton(page, 'Drop Tis Hazari');
  await clickButton(sheet, 'Drop Tis Hazari');
  await expect(page.getByRole('button', { name: /^Drop/ })).toHaveCount(0);
  expect((await readRunnerProfile(backend, runner)).courts).toEqual(['ROHINI']);
});

test("a runner's language and alert settings reach the server", async ({ backend, openApp }) => {
  const runner = await createRunner(backend);
  const page = await openApp(runner, { path: '/profile' });
  await page.getByRole('switch', { name: 'New-task alerts' }).click();
  await page.getByRole('tab', { name: 'हिन्दी' }).click();

  await expect(
    page.getByRole('switch', { name: readTexts('hi', 'account').alerts.label }),
  ).not.toBeChecked();
  await expect
    .poll(() => findRecords(backend, 'preferences'))
    .toEqual([{ id: runner.id, language: 'hi', newTaskAlerts: false }]);
  await checkScreen(page, 'profile-runner-hi');
});

test('an advocate adds billing details', async ({ backend, openApp }) => {
  const advocate = await createAdvocate(backend);
  const page = await openApp(advocate, { path: '/profile' });
  await clickButton(page, 'Add billing details');
  await page.getByRole('textbox', { name: 'Address' }).fill('Chamber 12, Sector 18, Noida');
  await page.getByRole('textbox', { name: 'GSTIN' }).fill('09 zzzfz0002z 1zr');
  await clickButton(page, 'Save');
  await expect(page.getByText('This GSTIN is from a different state')).toBeVisible();
  await checkScreen(page, 'billing-details');

  await clickButton(page, 'State: Delhi');
  await expect(page.getByRole('dialog', { name: 'State' })).toBeVisible();
  await checkScreen(page, 'billing-state');
  await page.getByRole('radio', { name: 'Uttar Pradesh' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('09ZZZFZ0002Z1ZR')).toBeVisible();
  await checkScreen(page, 'profile-advocate');
});

test('deletion is requested from its web page by signing in, and can be withdrawn', async ({
  backend,
  openApp,
}) => {
  const advocate = await createAdvocate(backend);
  const readRequestedAt = async () => (await readUser(backend, advocate)).deletionRequestedAt;
  const page = await openApp(null, { path: '/delete-account' });
  await expect(page.getByText('To ask for your account to be deleted')).toBeVisible();
  await signIn(page, backend, advocate);

  await clickButton(page, 'Request deletion');
  await clickButton(page, 'Yes, request deletion');
  await expect(page.getByText(/^Deletion requested on 11 Jan 2027/)).toBeVisible();
  expect(await readRequestedAt()).toEqual(expect.any(Number));
  await checkScreen(page, 'delete-account');

  await clickButton(page, 'Withdraw the request');
  await expect(page.getByRole('button', { name: 'Request deletion' })).toBeVisible();
  expect(await readRequestedAt()).toBeNull();
});

test('an erased person is told so, and nothing of theirs stays on the device', async ({
  backend,
  openApp,
}) => {
  const advocate = await createAdvocate(backend);
  await backend.call(advocate, 'account.requestDeletion', {});
  const page = await openApp(advocate, { path: '/profile' });
  await expect(page.getByText(/^Deletion requested/)).toBeVisible();

  await backend.call(await ensureOperator(backend), 'people.eraseUser', { userId: advocate.id });
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await checkScreen(page, 'erased');
  await clickButton(page, 'Back to sign-in');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await readStoredText(page)).not.toContain(advocate.id);
});
