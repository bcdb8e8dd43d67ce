import { HOUR_MS, SECOND_MS } from '@dasti/domain/durations';
import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { readTask, runTaskCommand } from '../../dev/scenarios/tasks.js';
import { readStoredText } from './support/deviceStorage.js';
import { createPdfFile, createPhotoFile, downloadBytes, fillFileField } from './support/files.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import {
  getButton,
  getCurrentStep,
  getTaskCard,
  getVisibleText,
  openTab,
  readTextsFromTop,
} from './support/locators.js';
import { acceptTask } from './support/runnerSteps.js';

test('acceptance 8: documents are locked until the window ends', async ({
  backend,
  runner,
  createTask,
  openTask,
  advanceClock,
}) => {
  const petition = await createPdfFile('Petition');
  const task = await createTask('posted', {
    documents: [{ name: petition.name, bytes: petition.buffer }],
  });
  const page = await openTask(runner, task);
  const documentButton = getButton(page, /^Petition\.pdf/);
  await acceptTask(page);

  await documentButton.click();

  await expect(getVisibleText(page, /Locked\. Opens in (10:00|9:\d\d)/).last()).toBeVisible();
  await expect(getVisibleText(page, 'Spend nothing yet')).toBeVisible();
  await checkScreen(page, 'runner-documents-locked');
  const [document] = await backend.db.collection(`tasks/${task.id}/documents`).listDocuments();
  await expect(
    backend.call(runner, 'files.getFileLink', {
      kind: 'document',
      taskId: task.id,
      documentId: document.id,
    }),
  ).rejects.toMatchObject({ code: 'documents_locked' });

  // Stops short of the end, so that the app's own timer unlocks the documents.
  const { windowEndsAt } = await readTask(backend, task.id);
  await advanceClock(windowEndsAt - backend.clock.now() - 2 * SECOND_MS);

  await expect(page.getByRole('timer')).toHaveCount(0);
  expect(await downloadBytes(page, documentButton)).toEqual(petition.buffer);
});

test('acceptance 10: Submitted needs a receipt, which the advocate can download', async ({
  backend,
  advocate,
  runner,
  createTask,
  openTask,
}) => {
  const task = await createTask('at_court');
  const receipt = await createPdfFile('Receipt');
  const [page, advocatePage] = await Promise.all([
    openTask(runner, task),
    openTask(advocate, task),
  ]);

  await getButton(page, 'Submitted: send receipt').click();

  await expect(page.getByRole('alert')).toContainText('Attach the receipt first.');
  await expect(getCurrentStep(page)).toContainText('At court');
  await expect(
    runTaskCommand(backend, runner, 'tasks.submitReceipt', { taskId: task.id }),
  ).rejects.toMatchObject({ details: { field: 'uploadId' } });
  await checkScreen(page, 'runner-receipt-missing');

  await fillFileField(page, getButton(page, 'Choose file'), receipt);
  await page.getByRole('textbox', { name: 'Filing or diary number' }).fill(' CA/4471/2027 ');
  await getButton(page, /^Copy ready on/).click();
  await getButton(page, '18 Jan 2027').click();
  await checkScreen(page, 'runner-receipt-form');
  await getButton(page, 'Submitted: send receipt').click();

  await expect(getCurrentStep(page)).toContainText('Submitted');
  await expect(getVisibleText(page, /Confirms itself on 13 Jan 2027, 9:\d\d am/)).toBeVisible();
  await checkScreen(page, 'runner-task-submitted');
  await expect(getVisibleText(advocatePage, 'CA/4471/2027')).toBeVisible();
  await expect(getVisibleText(advocatePage, '18 Jan 2027')).toBeVisible();
  expect(await downloadBytes(advocatePage, getButton(advocatePage, 'Download receipt'))).toEqual(
    receipt.buffer,
  );
});

test('a voided receipt is replaced, which restarts the 48 hours', async ({
  backend,
  operator,
  runner,
  createTask,
  openApp,
  advanceClock,
}) => {
  const task = await createTask('submitted');
  await advanceClock(24 * HOUR_MS);
  await runTaskCommand(backend, operator, 'oversight.voidReceipt', {
    taskId: task.id,
    reason: 'It belongs to another case.',
  });
  const page = await openApp(runner, { path: '/my-tasks' });
  await expect(getTaskCard(page, task)).toContainText('New receipt needed');
  await getTaskCard(page, task).click();
  await expect(getVisibleText(page, 'Your receipt was set aside')).toBeVisible();

  await fillFileField(page, getButton(page, 'Take photo'), await createPhotoFile('Receipt'));
  await expect(getButton(page, 'Enlarge Receipt')).toBeVisible();
  await checkScreen(page, 'runner-receipt-replacement');
  await getButton(page, 'Send the right receipt').click();

  await expect(getVisibleText(page, /Confirms itself on 14 Jan 2027/)).toBeVisible();
});

test('the countdown and "today" follow the server on a phone with a wrong clock', async ({
  backend,
  runner,
  createTask,
  openApp,
  advanceClock,
}) => {
  const task = await createTask('accepted');
  await advanceClock(CANCELLATION_WINDOW_MS / 2);
  const page = await openApp(runner, { path: '/my-tasks', timezoneId: 'America/Los_Angeles' });
  await expect(getTaskCard(page, task)).toBeVisible();
  await page.clock.setSystemTime(backend.clock.now() + HOUR_MS);
  await page.reload();

  await expect(getVisibleText(page, '1 filing today')).toBeVisible();
  await getTaskCard(page, task).click();
  await expect(page.getByRole('timer').first()).toHaveText(/^[34]:\d\d$/);
});

test('My Tasks groups the day by court and keeps past work', async ({
  runner,
  createTask,
  openApp,
}) => {
  const rohiniTask = await createTask('accepted', { courtFeePaise: 150_00 });
  const tisHazariTask = await createTask('at_court', {
    court: 'TIS_HAZARI',
    service: 'EF_IA',
    caseTitle: 'Sunita Devi and Others vs. '.repeat(7),
  });
  const doneTask = await createTask('done');
  const cancelledTask = await createTask('cancelled');
  const page = await openApp(runner, { path: '/my-tasks' });

  await expect(getVisibleText(page, 'You earn ₹550. Carry ₹150 for court fees.')).toBeVisible();
  const rows = page.getByRole('heading', { level: 2 }).or(getButton(page, /DS-/));
  await expect
    .poll(() => readTextsFromTop(rows))
    .toEqual([
      'Tis Hazari',
      expect.stringContaining(tisHazariTask.reference),
      'Rohini',
      expect.stringContaining(rohiniTask.reference),
    ]);
  await checkScreen(page, 'my-tasks');

  await openTab(page, 'Completed');
  await expect(getButton(page, /DS-/)).toContainText([doneTask.reference]);
  await openTab(page, 'Cancelled');
  await expect(getButton(page, /DS-/)).toContainText([cancelledTask.reference]);
  await checkScreen(page, 'my-tasks-cancelled');
});

test('a cancellation removes the case from the open task and from the device', async ({
  backend,
  advocate,
  runner,
  createTask,
  openTask,
}) => {
  const task = await createTask('on_the_way');
  const page = await openTask(runner, task);
  await expect.poll(() => readStoredText(page)).toContain(task.caseTitle);

  await runTaskCommand(backend, advocate, 'tasks.cancelTask', { taskId: task.id });

  await expect(page.getByRole('alert')).toContainText('This task was cancelled');
  await expect(page.locator('body')).not.toContainText(advocate.fullName);
  await expect(getButton(page, 'Claim court fee')).toBeHidden();
  await expect.poll(() => readStoredText(page)).not.toContain(task.caseTitle);
  await checkScreen(page, 'runner-task-cancelled');
});
