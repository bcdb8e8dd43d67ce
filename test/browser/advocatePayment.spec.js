import { PAYMENT_CONFIRMATION_TIMEOUT_MS } from '@dasti/domain/limits';
import { createDraft, startPayment } from '../../dev/scenarios/tasks.js';
import { findRecords } from '../support/storedRecords.js';
import { checkScreen, completePaymentSheet, expect, test } from './support/fixtures.js';
import { getButton, getExactText, getTaskCard } from './support/locators.js';

const POSTED_TEXT = /^Paid\. Runners at Rohini can see it now/;

test('acceptance 3: a payment posts the task, and a runner sees it within 5 s', async ({
  backend,
  advocate,
  runner,
  openApp,
}) => {
  const draft = await createDraft(backend, { advocate });
  const runnerPage = await openApp(runner);
  await expect(runnerPage.getByText('No open tasks at your courts')).toBeVisible();
  const page = await openApp(advocate);
  await getButton(page, /^Mehta Traders/).click();
  await getButton(page, 'Review fees').click();

  await getButton(page, 'Pay ₹389.40').click();
  await completePaymentSheet(page, 'paid');

  await expect(getExactText(page, POSTED_TEXT)).toBeVisible();
  await expect(getButton(runnerPage, /Certified Copy/)).toBeVisible({ timeout: 5000 });
  await checkScreen(page, 'task-posted');
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Active', selected: true })).toBeVisible();
  await expect(getTaskCard(page, draft)).toContainText('Posted');
});

test('a failed payment returns to the review, where the draft can be paid again', async ({
  backend,
  advocate,
  openFeeReview,
}) => {
  const draft = await createDraft(backend, { advocate });
  const page = await openFeeReview(draft);

  await getButton(page, 'Pay ₹389.40').click();
  await completePaymentSheet(page, 'failed');
  await expect(page.getByRole('alert')).toContainText('Payment failed');
  await checkScreen(page, 'payment-failed');

  await getButton(page, 'Pay ₹389.40').click();
  await completePaymentSheet(page, 'paid');
  await expect(getExactText(page, POSTED_TEXT)).toBeVisible();
});

test('an unknown result shows on Home until the gateway posts the task', async ({
  backend,
  advocate,
  openFeeReview,
}) => {
  const draft = await createDraft(backend, { advocate });
  const page = await openFeeReview(draft);

  await getButton(page, 'Pay ₹389.40').click();
  await completePaymentSheet(page, 'unknown');
  await expect(getButton(page, 'Check again')).toBeEnabled();
  await expect(getButton(page, 'Pay ₹389.40')).toBeDisabled();
  await checkScreen(page, 'payment-confirming');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Confirming payment/)).toBeVisible();
  await checkScreen(page, 'home-confirming');

  const [{ gatewayRef }] = await findRecords(backend, 'payments');
  await backend.gateway.completePayment(gatewayRef, 'paid');
  await expect(getTaskCard(page, draft)).toContainText('Posted');
  await expect(getButton(page, /Confirming payment/)).toBeHidden();
});

test('after 15 minutes without an answer, paying again refunds the double charge', async ({
  backend,
  advocate,
  openApp,
  advanceClock,
}) => {
  const draft = await createDraft(backend, { advocate });
  const { gatewayRef } = await startPayment(backend, { advocate, task: draft });
  await backend.gateway.completePayment(gatewayRef, 'unknown');
  const page = await openApp(advocate, { path: `/drafts/${draft.id}/case` });
  await expect(getButton(page, 'Pay ₹389.40')).toBeDisabled();

  await advanceClock(PAYMENT_CONFIRMATION_TIMEOUT_MS);
  await expect(getExactText(page, /If you are charged twice/)).toBeVisible();
  await getButton(page, 'Pay ₹389.40').click();
  await completePaymentSheet(page, 'paid');
  await expect(getExactText(page, POSTED_TEXT)).toBeVisible();

  await backend.gateway.completePayment(gatewayRef, 'paid');
  await expect(getExactText(page, /^Paid twice/)).toBeVisible();
  await expect(getExactText(page, 'Refunded')).toBeVisible();
});

test('a changed price is shown before any charge', async ({
  backend,
  advocate,
  operator,
  openFeeReview,
}) => {
  const draft = await createDraft(backend, { advocate, courtFeePaise: 50_00 });
  const page = await openFeeReview(draft);
  await expect(getButton(page, 'Pay ₹439.40')).toBeEnabled();

  await backend.call(operator, 'fees.setServiceFee', {
    code: 'CC',
    baseFeePaise: 400_00,
    runnerPayoutPaise: 200_00,
    active: true,
  });

  await expect(
    getExactText(page, 'The total has changed from ₹439.40 to ₹569.20.'),
  ).toBeInViewport();
  await expect(getButton(page, 'Pay ₹569.20')).toBeEnabled();
  await checkScreen(page, 'price-changed');
});

test('a fee change does not alter a payment that is being confirmed', async ({
  backend,
  advocate,
  operator,
  openFeeReview,
}) => {
  const draft = await createDraft(backend, { advocate });
  await startPayment(backend, { advocate, task: draft });
  await backend.call(operator, 'fees.setServiceFee', {
    code: 'CC',
    baseFeePaise: 400_00,
    runnerPayoutPaise: 200_00,
    active: false,
  });

  const page = await openFeeReview(draft);

  await expect(page.getByRole('list', { name: 'Itemised fees' })).toContainText('Total₹389.40');
});
