import { MINUTE_MS } from '@dasti/domain/durations';
import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import {
  advanceTask,
  createDraft,
  createTaskInStatus,
  postTask,
  readTask,
  runTaskCommand,
} from '../../dev/scenarios/tasks.js';
import { findRecords } from '../support/storedRecords.js';
import { checkScreen, completePaymentSheet, expect, test } from './support/fixtures.js';
import { getButton, getExactText, getTaskCard } from './support/locators.js';

test('acceptance 9: cancelling 5 minutes after acceptance refunds and tells the runner', async ({
  backend,
  advocate,
  runner,
  createTask,
  openTask,
  advanceClock,
}) => {
  const task = await createTask('accepted');
  await advanceClock(5 * MINUTE_MS);
  const page = await openTask(advocate, task);
  await expect(page.getByRole('timer').first()).toHaveText(/^[34]:\d\d$/);
  await checkScreen(page, 'task-accepted');

  await getButton(page, 'Cancel task').click();
  await checkScreen(page, 'task-cancel-sheet');
  await getButton(page, 'Cancel and refund ₹389.40').click();

  await expect(getExactText(page, 'You cancelled this task.')).toBeVisible();
  await expect(getExactText(page, 'Refunded')).toBeVisible();
  await backend.runJobs();
  expect(await readTask(backend, task.id)).toMatchObject({ status: 'cancelled' });
  expect(await findRecords(backend, 'payments')).toMatchObject([{ state: 'refunded' }]);
  expect(backend.notifier.calls).toContainEqual(
    expect.objectContaining({ userId: runner.id, kind: 'task_cancelled', taskId: task.id }),
  );
  await checkScreen(page, 'task-cancelled');
});

test("acceptance 11: confirming a submitted task creates the runner's pending earning", async ({
  backend,
  advocate,
  runner,
  createTask,
  openApp,
  openTask,
}) => {
  const task = await createTask('submitted', { receipt: { filingNumber: 'CA/7781/2027' } });
  const page = await openTask(advocate, task);
  await expect(getExactText(page, 'CA/7781/2027')).toBeVisible();
  await checkScreen(page, 'task-submitted');

  await getButton(page, 'Confirm filing').click();
  await expect(page.getByRole('dialog')).toContainText('₹389.40');
  await getButton(page, 'Yes, confirm').click();

  await expect(getExactText(page, 'Filed and confirmed.')).toBeVisible();
  expect(await readTask(backend, task.id)).toMatchObject({ status: 'done' });
  const runnerPage = await openApp(runner, { path: '/earnings' });
  await expect(getTaskCard(runnerPage, task)).toContainText('Pending');
  await expect(getTaskCard(runnerPage, task)).toContainText('₹200');
});

test('the task follows the runner live, and Cancel ends with the window', async ({
  backend,
  advocate,
  runner,
  openTask,
  advanceClock,
}) => {
  const task = await postTask(backend, { advocate });
  const page = await openTask(advocate, task);
  await expect(getButton(page, 'Cancel task')).toBeEnabled();

  await advanceTask(backend, { task, runner, status: 'at_court' });
  await expect(getExactText(page, /^Ravi has reached Rohini/)).toBeVisible();
  await expect(page.getByText('Kumar')).toHaveCount(0);
  await expect(getButton(page, 'Cancel task')).toBeEnabled();

  await advanceClock(CANCELLATION_WINDOW_MS);
  await expect(getButton(page, 'Cancel task')).toBeHidden();
  await expect(getButton(page, 'Report a problem')).toBeEnabled();
  await expect(
    runTaskCommand(backend, advocate, 'tasks.cancelTask', { taskId: task.id }),
  ).rejects.toMatchObject({ code: 'cancellation_window_closed' });
});

test("the advocate sees a runner's objection and message, and clears it", async ({
  backend,
  advocate,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('at_court');
  await createDraft(backend, { advocate, documents: [] });
  const page = await openApp(advocate);
  await expect(getExactText(page, 'Drafts')).toBeVisible();
  await backend.call(runner, 'tasks.reportBlocker', {
    taskId: task.id,
    reason: 'registry_objection',
    note: 'Page 4 is unsigned.',
  });
  await backend.call(runner, 'tasks.sendMessage', { taskId: task.id, text: 'Can you resend it?' });
  await expect(getTaskCard(page, task)).toContainText(/Held up.*New message/);
  await expect(getTaskCard(page, task)).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'home-active');

  await getTaskCard(page, task).click();
  await expect(getExactText(page, 'Page 4 is unsigned.')).toBeVisible();
  await checkScreen(page, 'task-blocked');
  await getButton(page, /^Messages/).click();
  await expect(getExactText(page, 'Can you resend it?')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Fixed: tell the runner').click();
  await expect(getExactText(page, /^Ravi has reached Rohini/)).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getTaskCard(page, task)).not.toContainText(/Held up|New message/);
});

test("the advocate's report holds confirmation until it is withdrawn", async ({
  advocate,
  createTask,
  openTask,
}) => {
  const task = await createTask('submitted');
  const page = await openTask(advocate, task);

  await getButton(page, 'Report a problem').click();
  await page.getByLabel('What went wrong?').fill('The stamp is unreadable.');
  await getButton(page, 'Send report').click();
  await expect(getExactText(page, 'Reported by you')).toBeInViewport();
  await expect(getButton(page, 'Confirm filing')).toBeDisabled();

  await getButton(page, 'Withdraw report').click();
  await getButton(page.getByRole('dialog'), 'Withdraw report').click();
  await expect(getButton(page, 'Confirm filing')).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Post again reaches the payment sheet in 4 taps, with the documents copied', async ({
  backend,
  advocate,
  openApp,
}) => {
  const task = await createTaskInStatus(backend, { advocate, status: 'cancelled' });
  const page = await openApp(advocate);
  await page.getByRole('tab', { name: 'Cancelled' }).click();

  await getTaskCard(page, task).click();
  await getButton(page, 'Post again').click();
  await checkScreen(page, 'post-again');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Pay ₹389.40').click();
  await completePaymentSheet(page, 'paid');

  await expect(getExactText(page, /^Paid\. Runners at Rohini/)).toBeVisible();
  await expect(getButton(page, /^Petition\.pdf/)).toBeVisible();
  expect(await readTask(backend, task.id)).toMatchObject({ status: 'cancelled' });
  expect(await findRecords(backend, 'taskDetails', { status: 'posted' })).toMatchObject([
    { caseNumber: task.caseNumber },
  ]);
});
