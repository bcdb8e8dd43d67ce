import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { attachDocument } from '../../dev/scenarios/tasks.js';
import { createPdfFile, createPhotoFile, downloadBytes, fillFileField } from './support/files.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getVisibleText, openTab } from './support/locators.js';

test('an objection reaches the advocate, who mends it, and the runner carries on', async ({
  backend,
  advocate,
  runner,
  createTask,
  openTask,
  advanceClock,
}) => {
  const task = await createTask('at_court');
  await advanceClock(CANCELLATION_WINDOW_MS);
  const slip = await createPdfFile('Objection');
  const [page, advocatePage] = await Promise.all([
    openTask(runner, task),
    openTask(advocate, task),
  ]);
  const sheet = page.getByRole('dialog');

  await getButton(page, /^Can’t complete/).click();
  await getButton(sheet, 'Tell the advocate').click();
  await expect(sheet.getByRole('alert')).toContainText('Choose');
  await sheet.getByRole('radio', { name: 'Registry objection' }).click();
  await sheet.getByRole('textbox', { name: 'Note for the advocate' }).fill('Page 2 is unsigned.');
  await checkScreen(page, 'runner-blocker-sheet');
  await fillFileField(page, getButton(sheet, 'Choose file'), slip);
  await getButton(sheet, 'Tell the advocate').click();

  await expect(getVisibleText(advocatePage, 'Page 2 is unsigned.')).toBeVisible();
  expect(
    await downloadBytes(advocatePage, getButton(advocatePage, 'Open the objection slip')),
  ).toEqual(slip.buffer);
  await getButton(page, 'Carry on').scrollIntoViewIfNeeded();
  await checkScreen(page, 'runner-task-blocked');

  const [document] = await backend.db.collection(`tasks/${task.id}/documents`).listDocuments();
  await attachDocument(backend, {
    advocate,
    taskId: task.id,
    name: 'Signed.pdf',
    replacesDocumentId: document.id,
  });
  await expect(getVisibleText(page, 'Replaced: do not file')).toBeVisible();
  await getButton(page, 'Carry on').click();

  await expect(getVisibleText(advocatePage, 'Page 2 is unsigned.')).toBeHidden();
  await expect(getButton(page, /^Can’t complete/)).toBeVisible();
  await expect(sheet).toBeHidden();
  await getButton(page, 'Back').click();
  await openTab(page, 'Inbox');
  await expect(getButton(page, /^A corrected document was added/)).toBeVisible();
});

test('a runner gives a task up and gets the spent court fee back', async ({
  backend,
  operator,
  runner,
  createTask,
  openTask,
  advanceClock,
}) => {
  const task = await createTask('at_court', { courtFeePaise: 150_00 });
  await advanceClock(CANCELLATION_WINDOW_MS);
  await backend.call(runner, 'tasks.reportBlocker', { taskId: task.id, reason: 'counter_closed' });
  const page = await openTask(runner, task);
  const sheet = page.getByRole('dialog');

  await getButton(page, 'Give up this task').click();
  await expect(sheet).toContainText('You lose the ₹200 payout');
  await checkScreen(page, 'runner-give-up');
  await getButton(sheet, 'Yes, give it up').click();

  await getButton(page, 'Claim court fee').click();
  await sheet.getByRole('textbox', { name: 'Amount paid at the counter' }).fill('Rs. 150/-');
  await getButton(sheet, 'Send claim').click();
  await expect(sheet.getByRole('alert')).toHaveText('Attach the counter’s receipt or challan.');
  await checkScreen(page, 'runner-claim-sheet');
  await fillFileField(page, getButton(sheet, 'Take photo'), await createPhotoFile('Challan'));
  await getButton(sheet, 'Send claim').click();
  await expect(getVisibleText(page, 'Dasti is checking your claim of ₹150')).toBeVisible();

  await backend.call(operator, 'oversight.settleCourtFee', {
    taskId: task.id,
    approvedPaise: 150_00,
    reason: 'The challan matches.',
  });

  await expect(getVisibleText(page, 'Court fee settled at ₹150')).toBeVisible();
  await expect(getVisibleText(page, 'Court fee adjustment')).toBeVisible();
  await checkScreen(page, 'runner-claim-settled');
});

test('a reported problem holds the confirmation until the runner withdraws it', async ({
  runner,
  createTask,
  openTask,
  advanceClock,
}) => {
  const task = await createTask('submitted');
  await advanceClock(CANCELLATION_WINDOW_MS);
  const page = await openTask(runner, task);
  const sheet = page.getByRole('dialog');

  await getButton(page, 'Report a problem').click();
  await sheet.getByRole('textbox', { name: 'What went wrong?' }).fill('I sent the wrong page.');
  await checkScreen(page, 'report-problem-sheet');
  await getButton(sheet, 'Send report').click();

  await expect(getVisibleText(page, 'Waits until the reported problem is settled')).toBeVisible();
  await getButton(page, 'Withdraw report').scrollIntoViewIfNeeded();
  await checkScreen(page, 'runner-task-disputed');

  await getButton(page, 'Withdraw report').click();
  await getButton(sheet, 'Withdraw report').click();

  await expect(getVisibleText(page, 'Withdrawn', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, /^Confirms itself on/)).toBeVisible();
});
