import {
  createAdvocate,
  createRunner,
  ensureOperator,
  signUp,
} from '../../dev/scenarios/people.js';
import { buildDraftInput } from '../../dev/scenarios/tasks.js';
import { readUser } from '../support/storedRecords.js';
import { readStoredText } from './support/deviceStorage.js';
import { addPhoto } from './support/files.js';
import { checkScreen, expect, readTexts, test } from './support/fixtures.js';

const getField = (page, name) => page.getByRole('textbox', { name });
const submitForm = (page) => page.getByRole('button', { name: 'Send for review' }).click();

test('acceptance 1: an unverified advocate cannot post', async ({ backend, openApp }) => {
  const user = await signUp(backend);
  const page = await openApp(user);
  await expect(page.getByRole('button', { name: 'I am a runner' })).toBeVisible();
  await checkScreen(page, 'role-choice');
  await page.getByRole('button', { name: 'I am an advocate' }).click();
  await page.getByRole('button', { name: 'Join as an advocate' }).click();

  await getField(page, 'Full name').fill('Anita Sharma');
  await getField(page, 'Enrolment ID').fill('d-1234-2015');
  await checkScreen(page, 'verification-advocate');
  await submitForm(page);
  await expect(page.getByText('Add a photo.')).toBeInViewport();
  await addPhoto(page, 'Bar Council ID card');
  await submitForm(page);
  await expect(page.getByRole('heading', { name: 'Verification pending' })).toBeVisible();
  await expect(page.getByText('D/1234/2015')).toBeVisible();
  await checkScreen(page, 'verification-pending');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Post a task' }).first().click();
  await expect(page.getByRole('dialog', { name: 'Verification pending' })).toBeVisible();
  await expect(page).toHaveURL('/');

  await expect(
    backend.call({ ...user, role: 'advocate' }, 'drafts.saveDraft', buildDraftInput(backend)),
  ).rejects.toMatchObject({ code: 'not_approved' });
});

test("the runner's form names each problem and never stores a whole Aadhaar number", async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await signUp(backend, { role: 'runner' }));
  await getField(page, 'Mobile number').fill('987654321');
  await getField(page, 'Last 4 digits of Aadhaar').fill('0000 1111 2222');
  await submitForm(page);

  await expect(page.getByText('We take only the last four digits')).toBeVisible();
  await expect(page.getByText('Enter 10 digits. This has 9.')).toBeVisible();
  await expect(page.getByText('Choose at least one court.')).toBeVisible();
  await expect(page.getByText('Add a photo.')).toHaveCount(2);
  await expect(page.getByText('We need your consent')).toBeVisible();
  expect(await readStoredText(page)).not.toContain('1111 2222');
  await checkScreen(page, 'verification-runner-errors');
});

test("the runner's form and its photos survive a restart", async ({ backend, openApp }) => {
  const runner = await signUp(backend, { role: 'runner' });
  const page = await openApp(runner);
  await getField(page, 'Full name').fill('रवि कुमार');
  await getField(page, 'Mobile number').fill('098765 43210');
  await page.getByRole('checkbox', { name: 'Rohini' }).click();
  await getField(page, 'Last 4 digits of Aadhaar').fill('0042');
  await addPhoto(page, 'Aadhaar front', 'Choose file');
  await checkScreen(page, 'verification-runner');

  await page.reload();
  await expect(getField(page, 'Full name')).toHaveValue('रवि कुमार');
  await addPhoto(page, 'Aadhaar back');
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await submitForm(page);

  await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
  expect(await readUser(backend, runner)).toMatchObject({
    fullName: 'रवि कुमार',
    phone: '+919876543210',
  });
  await expect
    .poll(() =>
      page.evaluate(async () => (await (await caches.open('accountFiles')).keys()).length),
    )
    .toBe(0);
});

test('a rejected advocate sees the reason, resubmits and is approved', async ({
  backend,
  openApp,
}) => {
  const advocate = await createAdvocate(backend, { verification: 'rejected' });
  const page = await openApp(advocate);
  await expect(page.getByText('Reason: The photo is too blurred to read.')).toBeVisible();
  await checkScreen(page, 'verification-banner');

  await page.getByRole('button', { name: 'Correct and send again' }).click();
  await expect(getField(page, 'Full name')).toHaveValue(advocate.fullName);
  await addPhoto(page, 'Bar Council ID card');
  await submitForm(page);
  await expect(page.getByRole('heading', { name: 'Verification pending' })).toBeVisible();

  const { verificationId } = await readUser(backend, advocate);
  await backend.call(await ensureOperator(backend), 'people.reviewVerification', {
    verificationId,
    decision: 'approved',
  });
  await expect(page.getByRole('heading', { name: 'Verified' })).toBeVisible();
});

test('an approved runner asks for another court and keeps working meanwhile', async ({
  backend,
  openApp,
}) => {
  const runner = await createRunner(backend);
  const page = await openApp(runner, { path: '/profile' });
  await page.getByRole('button', { name: 'Ask for a new review' }).click();
  await page.getByRole('checkbox', { name: 'Tis Hazari' }).click();
  await getField(page, 'Last 4 digits of Aadhaar').fill('0042');
  await addPhoto(page, 'Aadhaar front', 'Choose file');
  await addPhoto(page, 'Aadhaar back');
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await submitForm(page);

  await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
  await expect(page.getByText('Tis Hazari, Rohini')).toBeVisible();
  await expect(page.getByText('You can keep working at your approved courts')).toBeVisible();
});

test("the runner's form fits in Hindi", async ({ backend, openApp }) => {
  const page = await openApp(await signUp(backend, { role: 'runner' }), { language: 'hi' });
  await expect(getField(page, readTexts('hi', 'account').labels.fullName)).toBeVisible();
  await checkScreen(page, 'verification-runner-hi');
});
