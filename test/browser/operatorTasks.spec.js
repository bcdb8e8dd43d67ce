import { HOUR_MS } from '@dasti/domain/durations';
import { createSampleJpeg } from '../../dev/sampleFiles.js';
import { postTask, readTask } from '../../dev/scenarios/tasks.js';
import { uploadFile } from '../../dev/scenarios/uploads.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getExactText } from './support/locators.js';
import { submitSheet } from './support/operatorDesk.js';

const getPreview = (page) => page.getByRole('group', { name: 'Who gets what' });
const getMoneyCard = (page) => page.getByRole('group', { name: 'Money', exact: true });

test('Task Oversight narrows tasks by filter, reference or id', async ({
  backend,
  advocate,
  openDesk,
}) => {
  const rohiniTask = await postTask(backend, { advocate });
  const tisHazariTask = await postTask(backend, { advocate, court: 'TIS_HAZARI' });
  const page = await openDesk('/tasks');
  const taskCards = page.getByRole('button', { name: /DS-/ });
  await expect(taskCards).toHaveCount(2);
  await checkScreen(page, 'operator-oversight');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Posted' }).click();
  await page.getByRole('radio', { name: 'Tis Hazari' }).click();
  await page.getByRole('button', { name: 'Filing date' }).click();
  await page.getByRole('button', { name: '11 Jan 2027', exact: true }).click();
  await checkScreen(page, 'operator-filters');
  await submitSheet(page, 'Show tasks');
  await expect(taskCards).toHaveText([new RegExp(tisHazariTask.reference)]);

  const searchField = page.getByLabel('Find a task');
  await searchField.fill([...rohiniTask.reference.toLowerCase()].join(' '));
  await expect(taskCards).toHaveText([new RegExp(rohiniTask.reference)]);
  await searchField.fill(` ${tisHazariTask.id.toUpperCase()} `);
  await expect(taskCards).toHaveText([new RegExp(tisHazariTask.reference)]);
});

test('cancelling moves the amounts that the sheet announced', async ({
  operator,
  createTask,
  openTask,
}) => {
  const task = await createTask('at_court', { courtFeePaise: 150_00 });
  const page = await openTask(operator, task);

  await page.getByRole('button', { name: 'Cancel task' }).click();
  await page.getByRole('button', { name: 'Cancel and refund ₹539.40' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Fill this in.');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport({ ratio: 1 });
  await page.getByRole('switch', { name: 'Runner is paid ₹200' }).click();
  await page.getByRole('switch', { name: 'Refund the ₹150 court fee' }).click();
  await expect(getPreview(page)).toContainText(
    'Advocate gets back₹389.40Runner gets₹350Dasti bears₹200',
  );
  await checkScreen(page, 'operator-cancel-sheet');
  await submitSheet(page, 'Cancel and refund ₹389.40', { Reason: 'The court is on strike.' });

  await expect(getMoneyCard(page)).toContainText('RefundSent₹389.40');
  await expect(getMoneyCard(page)).toContainText('In the next payout₹350');
});

test('confirming a task credits the runner', async ({ operator, createTask, openTask }) => {
  const task = await createTask('submitted');
  const page = await openTask(operator, task);
  await expect(getMoneyCard(page)).toContainText('PaymentReceived₹389.40');
  await checkScreen(page, 'operator-task');

  await page.getByRole('button', { name: 'Confirm done' }).click();
  await submitSheet(page, 'Confirm and credit ₹200', {
    Reason: 'The advocate confirmed by phone.',
  });

  await expect(getMoneyCard(page)).toContainText("Runner's earningIn the next payout₹200");
});

test('a refund of a finished task can take the earning back', async ({
  operator,
  createTask,
  openTask,
}) => {
  const task = await createTask('done');
  const page = await openTask(operator, task);

  await page.getByRole('button', { name: 'Refund', exact: true }).click();
  await page.getByRole('switch', { name: 'Runner is paid ₹200' }).click();
  await expect(getPreview(page)).toContainText('Runner gives back₹200');
  await submitSheet(page, 'Refund ₹389.40', { Reason: 'Filed in the wrong case.' });

  await expect(getMoneyCard(page)).toContainText(/Earning taken back.*[-−]₹200/);
});

test('a voided receipt waits in Needs Attention', async ({ operator, createTask, openTask }) => {
  const task = await createTask('submitted');
  const page = await openTask(operator, task);

  await page.getByRole('button', { name: 'Void receipt' }).click();
  await submitSheet(page, 'Void receipt', { Reason: 'The stamp is cut off.' });
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('group', { name: 'Waiting for a new receipt' })).toContainText(
    task.reference,
  );
});

test('a court fee claim is settled at the approved amount', async ({
  backend,
  runner,
  createTask,
  openDesk,
}) => {
  const task = await createTask('done', { courtFeePaise: 150_00 });
  const proofUploadId = await uploadFile(backend, runner, await createSampleJpeg());
  await backend.call(runner, 'earnings.claimCourtFee', {
    taskId: task.id,
    amountPaise: 200_00,
    proofUploadId,
  });
  const page = await openDesk('/');

  await page.getByRole('group', { name: 'Court fee claims' }).getByRole('button').click();
  await page.getByRole('button', { name: 'Settle court fee' }).click();
  await expect(getPreview(page)).toContainText('Runner gets₹50');
  await checkScreen(page, 'operator-court-fee-sheet');
  await submitSheet(page, 'Settle at ₹180', {
    'Approved amount': '180',
    Reason: 'The proof shows ₹180.',
  });

  await expect(getMoneyCard(page)).toContainText("Runner's court feeIn the next payout₹30");
});

test('the operator reads the thread and resolves a dispute', async ({
  backend,
  advocate,
  runner,
  createTask,
  openDesk,
}) => {
  const { id: taskId, reference } = await createTask('submitted');
  await backend.call(runner, 'tasks.sendMessage', { taskId, text: 'Filed at counter 4.' });
  await backend.call(advocate, 'disputes.openDispute', {
    taskId,
    text: 'The receipt has no diary number.',
  });
  backend.clock.advance(HOUR_MS);
  const page = await openDesk('/disputes');
  await expect(page.getByRole('button', { name: reference })).toBeVisible();
  await checkScreen(page, 'operator-disputes');

  await page.getByRole('button', { name: reference }).click();
  await page.getByRole('button', { name: 'Messages' }).click();
  await expect(getExactText(page, 'Filed at counter 4.')).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: 'Resolve dispute' }).click();
  await page.getByRole('radio', { name: 'Confirm done' }).click();
  await checkScreen(page, 'operator-resolve-sheet');
  await submitSheet(page, 'Confirm and credit ₹200', { Reason: 'The number is on page 2.' });

  expect(await readTask(backend, taskId)).toMatchObject({ status: 'done', openDisputeCount: 0 });
  await page.goBack();
  await page.getByRole('tab', { name: 'Resolved' }).click();
  await expect(getExactText(page, 'The number is on page 2.')).toBeVisible();
});
