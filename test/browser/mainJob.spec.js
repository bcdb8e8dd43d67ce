import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { createOperator } from '../../dev/scenarios/people.js';
import {
  addPhoto,
  chooseFile,
  createPdfFile,
  downloadBytes,
  fillFileField,
} from './support/files.js';
import { checkScreen, completePaymentSheet, expect, test } from './support/fixtures.js';
import { getButton, getCurrentStep, getVisibleText, openTab } from './support/locators.js';
import { acceptTask, confirmTravelStep } from './support/runnerSteps.js';
import { openSection, submitSheet } from './support/operatorDesk.js';
import { fillCase, openCaseStep } from './support/wizard.js';

async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
}

async function sendForReview(page) {
  await getButton(page, 'Send for review').click();
  await getButton(page, 'Continue').click();
}

async function joinAsAdvocate(page) {
  await getButton(page, /^I am an advocate/).click();
  await getButton(page, 'Join as an advocate').click();
  await fillFields(page, { 'Full name': 'Anita Sharma', 'Enrolment ID': 'D/1234/2015' });
  await addPhoto(page, 'Bar Council ID card');
  await sendForReview(page);
}

async function joinAsRunner(page) {
  await getButton(page, /^I am a runner/).click();
  await getButton(page, 'Join as a runner').click();
  await fillFields(page, {
    'Full name': 'Ravi Kumar',
    'Mobile number': '98765 43210',
    'Last 4 digits of Aadhaar': '0042',
  });
  await page.getByRole('checkbox', { name: 'Rohini' }).click();
  await addPhoto(page, 'Aadhaar front');
  await addPhoto(page, 'Aadhaar back');
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await sendForReview(page);
}

async function approvePerson(page, fullName) {
  await page.getByRole('button', { name: fullName }).click();
  await getButton(page, 'Approve').click();
  await submitSheet(page, 'Approve');
}

async function postCertifiedCopy(page, document) {
  await openCaseStep(page);
  await fillCase(page);
  await getButton(page, 'Next').click();
  await chooseFile(page, getButton(page, 'Choose file'), document);
  await expect(getVisibleText(page, /^1 page/)).toBeVisible();
  await getButton(page, 'Review fees').click();
  await getButton(page, 'Pay ₹389.40').click();
  await completePaymentSheet(page, 'paid');
}

test('the main job: from empty accounts to a downloaded receipt and a pending earning', async ({
  backend,
  openApp,
  advanceClock,
}) => {
  test.slow();
  const petition = await createPdfFile('Petition');
  const receipt = await createPdfFile('Receipt');
  const [operatorPage, advocatePage, runnerPage] = await Promise.all([
    openApp(await createOperator(backend)),
    openApp({ email: 'anita@dasti.test' }, { isFirstVisit: true }),
    openApp({ email: 'ravi@dasti.test' }, { isFirstVisit: true }),
  ]);

  await test.step('an advocate and a runner join', async () => {
    await Promise.all([joinAsAdvocate(advocatePage), joinAsRunner(runnerPage)]);
  });

  await test.step('the operator sets a fee and approves both', async () => {
    await openSection(operatorPage, 'Fee Table');
    await getButton(operatorPage, /^Certified Copy/).click();
    await submitSheet(operatorPage, 'Save', { 'Base fee': '300', 'Runner payout': '200' });
    await openSection(operatorPage, 'Review Queue');
    await approvePerson(operatorPage, 'Anita Sharma');
    await approvePerson(operatorPage, 'Ravi Kumar');
    await expect(getVisibleText(advocatePage, 'Verification pending')).toHaveCount(0);
  });

  await test.step('the advocate posts a task', async () => {
    await postCertifiedCopy(advocatePage, petition);
    await expect(getCurrentStep(advocatePage)).toContainText('Posted');
  });

  await test.step('the runner accepts it and gets the document after the window', async () => {
    await getButton(runnerPage, /^Certified Copy/).click();
    await acceptTask(runnerPage);
    await expect(getCurrentStep(advocatePage)).toContainText('Accepted');
    await advanceClock(CANCELLATION_WINDOW_MS);
    await expect(runnerPage.getByRole('timer')).toHaveCount(0);
    expect(await downloadBytes(runnerPage, getButton(runnerPage, /^Petition\.pdf/))).toEqual(
      petition.buffer,
    );
  });

  await test.step('the runner files it while the advocate watches', async () => {
    await confirmTravelStep(runnerPage, 'I am on the way');
    await expect(getCurrentStep(advocatePage)).toContainText('On the way');
    await confirmTravelStep(runnerPage, 'I am at court');
    await expect(getCurrentStep(advocatePage)).toContainText('At court');
    await fillFileField(runnerPage, getButton(runnerPage, 'Choose file'), receipt);
    await getButton(runnerPage, 'Submitted: send receipt').click();
  });

  await test.step('the advocate downloads the receipt and confirms', async () => {
    expect(await downloadBytes(advocatePage, getButton(advocatePage, 'Download receipt'))).toEqual(
      receipt.buffer,
    );
    await getButton(advocatePage, 'Confirm filing').click();
    await getButton(advocatePage, 'Yes, confirm').click();
    await expect(getCurrentStep(runnerPage)).toContainText('Done');
    await checkScreen(runnerPage, 'runner-task-done');
  });

  await test.step('the runner has a pending earning', async () => {
    await getButton(runnerPage, 'Back').click();
    await openTab(runnerPage, 'Earnings');
    await expect(getButton(runnerPage, /^Certified Copy/)).toContainText(/₹200.*Pending/);
  });
});
