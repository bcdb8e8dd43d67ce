import { DAY_MS, HOUR_MS } from '@dasti/domain/durations';
import { runTaskCommand } from '../../dev/scenarios/tasks.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getVisibleText, openTab } from './support/locators.js';

function getNotice(page, title, { reference }) {
  return getButton(page, new RegExp(`^${title}.*${reference}`));
}

async function waitForInbox(page) {
  await expect(page.getByRole('heading', { name: 'Inbox', level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

function findMails(backend, user, subject) {
  return backend.mailer.messages.filter(
    (mail) => mail.to === user.email && mail.subject.includes(subject),
  );
}

async function runSweepAndJobs(backend) {
  await backend.runSweep();
  await backend.runJobs();
}

test('a notice raises the badge, is pushed and mailed, and opens what it concerns', async ({
  backend,
  advocate,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('accepted');
  const page = await openApp(runner, { path: '/inbox' });
  await getButton(page, 'Mark all read').click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await backend.call(runner, 'earnings.setUpiId', { upiId: 'ravi@okbank' });
  await runTaskCommand(backend, advocate, 'tasks.cancelTask', { taskId: task.id });
  await backend.runJobs();

  await expect(page.getByRole('tab', { name: 'Inbox, 2 new' })).toBeVisible();
  expect(backend.notifier.calls).toContainEqual(
    expect.objectContaining({ userId: runner.id, kind: 'task_cancelled', taskId: task.id }),
  );
  expect(findMails(backend, runner, 'Task cancelled')).toHaveLength(1);
  await checkScreen(page, 'inbox');

  await getNotice(page, 'Task cancelled', task).click();
  await expect(page).toHaveURL(`/tasks/${task.id}`);
  await getButton(page, 'Back').click();
  await openTab(page, 'Inbox, 1 new');
  await getButton(page, /^Your UPI ID was changed/).click();
  await expect(getVisibleText(page, 'ravi@okbank')).toBeVisible();
});

test('advocate and operator are warned once about tasks that may miss the day', async ({
  backend,
  advocate,
  operator,
  createTask,
  openApp,
  advanceClock,
}) => {
  const unacceptedTask = await createTask('posted');
  const lateTask = await createTask('on_the_way');
  const pages = await Promise.all(
    [advocate, operator].map((user) => openApp(user, { path: '/inbox' })),
  );
  await Promise.all(pages.map(waitForInbox));

  await advanceClock(4 * HOUR_MS);
  await runSweepAndJobs(backend);
  await runSweepAndJobs(backend);

  for (const page of pages) {
    await expect(getNotice(page, 'Due today, and no runner yet', unacceptedTask)).toHaveCount(1);
    await expect(
      getNotice(page, 'Due today, and the runner is not at court', lateTask),
    ).toHaveCount(1);
  }
  expect(findMails(backend, advocate, 'Due today')).toHaveLength(2);
});

test('the advocate is reminded before automatic confirmation and when the copy is ready', async ({
  backend,
  advocate,
  createTask,
  openApp,
  advanceClock,
}) => {
  const task = await createTask('submitted', { receipt: { copyReadyDate: '2027-01-15' } });
  const page = await openApp(advocate, { path: '/inbox' });
  await waitForInbox(page);

  await advanceClock(DAY_MS);
  await runSweepAndJobs(backend);
  await expect(getNotice(page, 'Please check your receipt', task)).toContainText(task.caseTitle);
  await expect(getNotice(page, 'Please check your receipt', task)).toContainText(
    'confirms itself on 13 Jan 2027',
  );
  await expect(getNotice(page, 'Certified copy due', task)).toBeHidden();

  await advanceClock(3 * DAY_MS);
  await runSweepAndJobs(backend);
  await expect(getNotice(page, 'Certified copy due', task)).toContainText('15 Jan 2027');

  // Opening the task marks all of its notices read. The approval's notice stays unread.
  await getNotice(page, 'Certified copy due', task).click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
});
