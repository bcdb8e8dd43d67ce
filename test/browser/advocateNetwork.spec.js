import { createDraft, postTask, readTask } from '../../dev/scenarios/tasks.js';
import { findRecords } from '../support/storedRecords.js';
import { completePaymentSheet, expect, test } from './support/fixtures.js';
import { getButton, getExactText } from './support/locators.js';
import { fillCase, openCaseStep } from './support/wizard.js';

/** Fails the next call of `callableName`, after the server has run it when `isDelivered`. */
function failNextCall(page, callableName, { isDelivered }) {
  async function failCall(route) {
    if (isDelivered) await route.fetch();
    await route.abort();
  }
  return page.route(`**/${callableName}`, failCall, { times: 1 });
}

async function expectDisabledWhileOffline(page, buttonName) {
  await expect(getButton(page, buttonName)).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, buttonName)).toBeDisabled();
  await page.context().setOffline(false);
}

test('paying charges once when the network fails before, during and after it', async ({
  backend,
  advocate,
  openFeeReview,
}) => {
  const draft = await createDraft(backend, { advocate });
  const page = await openFeeReview(draft);
  const payButton = getButton(page, 'Pay ₹389.40');
  await expectDisabledWhileOffline(page, 'Pay ₹389.40');

  await failNextCall(page, 'createPayment', { isDelivered: false });
  await payButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await findRecords(backend, 'payments')).toEqual([]);

  await failNextCall(page, 'createPayment', { isDelivered: true });
  await payButton.click();
  await getButton(page, 'I did not pay').click();

  await payButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.route(
    '**/money',
    async (route) => {
      await page.context().setOffline(true);
      await route.abort();
      await backend.runJobs();
      await page.context().setOffline(false);
    },
    { times: 1 },
  );
  await completePaymentSheet(page, 'paid');

  await expect(getExactText(page, /^Paid\. Runners at Rohini/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  const payments = await findRecords(backend, 'payments');
  expect(payments.map(({ state }) => state).sort()).toEqual(['failed', 'paid']);
});

test('a draft that was saved without a reply and paid elsewhere opens as its task', async ({
  backend,
  advocate,
  openApp,
}) => {
  const page = await openApp(advocate);
  await openCaseStep(page);
  await fillCase(page);
  await failNextCall(page, 'task', { isDelivered: true });
  await getButton(page, 'Next').click();
  await expect(page.getByRole('alert')).toContainText('reach Dasti');
  const [{ id: taskId }] = await findRecords(backend, 'taskDetails');
  await postTask(backend, { advocate, taskId });

  await getButton(page, 'Next').click();

  await expect(getExactText(page, /^Paid\. Runners at Rohini/)).toBeVisible();
});

const COMMAND_CASES = [
  {
    status: 'posted',
    buttonName: 'Cancel task',
    confirmName: 'Cancel and refund ₹389.40',
    expectedText: 'You cancelled this task.',
    collectionName: 'refunds',
  },
  {
    status: 'submitted',
    buttonName: 'Confirm filing',
    confirmName: 'Yes, confirm',
    expectedText: 'Filed and confirmed.',
    collectionName: 'earnings',
  },
];

for (const { status, buttonName, confirmName, expectedText, collectionName } of COMMAND_CASES) {
  test(`"${buttonName}" acts once when the network fails before, during and after it`, async ({
    backend,
    advocate,
    createTask,
    openTask,
  }) => {
    const task = await createTask(status);
    const page = await openTask(advocate, task);
    await expectDisabledWhileOffline(page, buttonName);
    await getButton(page, buttonName).click();

    await failNextCall(page, 'task', { isDelivered: false });
    await getButton(page, confirmName).click();
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    expect(await readTask(backend, task.id)).toMatchObject({ status });

    await failNextCall(page, 'task', { isDelivered: true });
    await getButton(page, confirmName).click();
    await expect(getExactText(page, expectedText)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await findRecords(backend, collectionName)).toHaveLength(1);
  });
}
