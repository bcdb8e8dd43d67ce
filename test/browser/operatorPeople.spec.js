import { createAdvocate, createRunner } from '../../dev/scenarios/people.js';
import { postTask, runTaskCommand } from '../../dev/scenarios/tasks.js';
import { readUser } from '../support/storedRecords.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getExactText } from './support/locators.js';
import { openSection, submitSheet } from './support/operatorDesk.js';

test('the operator zooms into an ID and approves it', async ({ backend, openDesk }) => {
  const runner = await createRunner(backend, { verification: 'pending' });
  const page = await openDesk('/reviews');
  await expect(page.getByRole('button', { name: 'Ravi Kumar' })).toBeVisible();
  await checkScreen(page, 'operator-review-queue');

  await page.getByRole('button', { name: 'Ravi Kumar' }).click();
  await page.getByRole('button', { name: 'Aadhaar front' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Approve' }).click();
  await submitSheet(page, 'Approve');

  await expect(page.getByRole('heading', { name: 'No IDs to review' })).toBeVisible();
  expect(await readUser(backend, runner)).toMatchObject({ verificationState: 'approved' });
});

test('a duplicate enrolment ID is flagged and rejected', async ({ backend, openDesk }) => {
  const enrolmentId = 'D/1234/2015';
  await createAdvocate(backend, { enrolmentId });
  const applicant = await createAdvocate(backend, {
    enrolmentId,
    fullName: 'Farah Khan',
    verification: 'pending',
  });
  const page = await openDesk('/');

  await page.getByRole('button', { name: 'Farah Khan' }).click();
  await expect(
    page.getByRole('status').filter({ hasText: 'Another account has this enrolment ID' }),
  ).toContainText('Anita Sharma');
  await checkScreen(page, 'operator-review');
  await page.getByRole('button', { name: 'Reject' }).click();
  await submitSheet(page, 'Reject', { Reason: 'This enrolment ID belongs to someone else.' });

  expect(await readUser(backend, applicant)).toMatchObject({ verificationState: 'rejected' });
});

test("a suspended runner's live task needs attention until they are restored", async ({
  runner,
  createTask,
  openDesk,
}) => {
  const task = await createTask('accepted');
  const page = await openDesk(`/people/${runner.id}`);
  const suspendedGroup = page.getByRole('group', { name: 'Tasks of suspended people' });

  await page.getByRole('button', { name: 'Suspend account' }).click();
  await submitSheet(page, 'Suspend account', { Reason: 'Asked an advocate for cash.' });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(suspendedGroup).toContainText(task.reference);

  await openSection(page, 'People');
  await page.getByRole('tab', { name: 'Suspended' }).click();
  await page.getByRole('button', { name: 'Ravi Kumar' }).click();
  await page.getByRole('button', { name: 'Restore account' }).click();
  await submitSheet(page, 'Restore account');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openSection(page, 'Needs Attention');
  await expect(suspendedGroup).toBeHidden();
});

test('a search finds a runner and shows how often they gave up', async ({
  backend,
  runner,
  createTask,
  openDesk,
}) => {
  const { id: taskId, reference } = await createTask('accepted');
  await backend.call(runner, 'tasks.reportBlocker', { taskId, reason: 'cannot_attend' });
  await runTaskCommand(backend, runner, 'tasks.abandonTask', { taskId });
  const page = await openDesk('/people');
  const peopleRows = page.getByRole('button', { name: '@dasti.test' });
  await expect(peopleRows).toHaveCount(3);
  await checkScreen(page, 'operator-people');

  await page.getByLabel('Find a person').fill('kumar');
  await expect(peopleRows).toHaveCount(1);
  await peopleRows.click();

  await expect(getExactText(page, 'Gave up 1 task')).toBeVisible();
  await expect(page.getByRole('button', { name: reference })).toContainText('Cancelled');
  await checkScreen(page, 'operator-person');
});

test('an account is erased once its live task is settled', async ({
  backend,
  advocate,
  openDesk,
}) => {
  await postTask(backend, { advocate });
  await backend.call(advocate, 'account.requestDeletion', {});
  const page = await openDesk('/');
  await page.getByRole('group', { name: 'Deletion requests' }).getByRole('button').click();
  await expect(page.getByRole('button', { name: 'Erase account' })).toBeDisabled();
  await checkScreen(page, 'operator-erasure');

  await page.getByRole('button', { name: 'Live task' }).click();
  await page.getByRole('button', { name: 'Cancel task' }).click();
  await submitSheet(page, 'Cancel and refund ₹389.40', { Reason: 'The account is being deleted.' });
  await expect(getExactText(page, 'Sent')).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: 'Erase account' }).click();
  await submitSheet(page, 'Erase permanently');

  await expect(getExactText(page, 'Erased')).toBeVisible();
  await expect(getExactText(page, 'Anita Sharma')).toBeHidden();
});
