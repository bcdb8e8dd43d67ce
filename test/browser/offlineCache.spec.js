import { HOUR_MS } from '@dasti/domain/durations';
import { createAdvocate } from '../../dev/scenarios/people.js';
import { runTaskCommand } from '../../dev/scenarios/tasks.js';
import { blockBackend } from './support/blockBackend.js';
import { readStoredText } from './support/deviceStorage.js';
import { checkScreen, expect, signIn, test } from './support/fixtures.js';

const CASE_TITLE = 'Mehta Traders vs. Kapoor & Sons';

const getCaseTitle = (page) => page.getByText(CASE_TITLE).filter({ visible: true }).first();
const getOfflineBanner = (page) => page.getByRole('status').filter({ hasText: 'Offline' });

async function waitForSavedCopy(page, text = CASE_TITLE) {
  await expect.poll(() => readStoredText(page)).toContain(text);
}

test('acceptance 12: offline, Home shows the cached tasks and Cancel is disabled', async ({
  advocate,
  createTask,
  openApp,
}) => {
  await createTask('posted');
  const page = await openApp(advocate);
  await waitForSavedCopy(page);

  await blockBackend(page, page.url());
  await page.reload();
  await expect(getCaseTitle(page)).toBeVisible();
  await expect(getOfflineBanner(page)).toContainText(/Saved copy from 11 Jan 2027, 9:0\d am/);
  await checkScreen(page, 'home-offline');

  await getCaseTitle(page).click();
  const cancelButton = page.getByRole('button', { name: 'Cancel task' });
  await expect(cancelButton).toBeDisabled();
  await expect(page.getByText('You are offline. This needs a connection.').last()).toBeVisible();
  await checkScreen(page, 'task-offline');

  await page.unrouteAll();
  await expect(cancelButton).toBeEnabled();
});

test('a cold start shows the cached tasks while every request hangs', async ({
  advocate,
  createTask,
  openApp,
}) => {
  await createTask('posted');
  const page = await openApp(advocate);
  await waitForSavedCopy(page);

  const appOrigin = new URL(page.url()).origin;
  const leaveUnanswered = () => {};
  await page.route((url) => url.origin !== appOrigin, leaveUnanswered);
  await page.route('**/createFire*Client-*.js', leaveUnanswered);
  await page.reload({ waitUntil: 'commit' });
  await expect(getCaseTitle(page)).toBeVisible();
});

test('a list stays while the network is down and goes live when it returns', async ({
  backend,
  advocate,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('accepted');
  const page = await openApp(advocate);
  await expect(getCaseTitle(page)).toBeVisible();

  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await runTaskCommand(backend, runner, 'tasks.markOnTheWay', { taskId: task.id });
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('On the way', { exact: true })).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('sign-out wipes the saved copy, and the next account sees none of it', async ({
  backend,
  advocate,
  createTask,
  openApp,
}) => {
  await createTask('posted');
  const page = await openApp(advocate);
  await waitForSavedCopy(page);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await readStoredText(page)).not.toContain(advocate.id);

  await signIn(page, backend, await createAdvocate(backend));
  await expect(page.getByText('No tasks yet')).toBeVisible();
});

test("a cancellation while the runner's app was closed wipes that task's copy", async ({
  backend,
  advocate,
  runner,
  createTask,
  openTask,
}) => {
  const task = await createTask('accepted');
  const page = await openTask(runner, task);
  await waitForSavedCopy(page, 'Petition.pdf');

  await page.goto('about:blank');
  await runTaskCommand(backend, advocate, 'tasks.cancelTask', { taskId: task.id });
  await page.goto('/');
  await expect.poll(() => readStoredText(page)).not.toMatch(/Mehta|Anita|Petition/);
});

test('a suspended runner keeps their account and money only, until restored', async ({
  backend,
  operator,
  runner,
  createTask,
  openTask,
}) => {
  const task = await createTask('done');
  const page = await openTask(runner, task);
  await waitForSavedCopy(page);

  await backend.call(operator, 'people.suspendUser', {
    userId: runner.id,
    reason: 'Under inquiry',
  });
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toMatch(/Mehta|Anita|Petition/);
  await checkScreen(page, 'suspended');

  await page.getByRole('button', { name: 'Your money' }).click();
  await expect(page.getByText('₹200')).toBeVisible();
  await checkScreen(page, 'suspended-money');

  await backend.call(operator, 'people.restoreUser', { userId: runner.id });
  await expect(page.getByText('No open tasks at your courts')).toBeVisible();
});

test("a device with a wrong clock and time zone shows the server's time", async ({
  backend,
  advocate,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('accepted');
  async function openWithWrongClock(user, path) {
    const page = await openApp(null, { path, timezoneId: 'America/Los_Angeles' });
    await page.clock.setSystemTime(backend.clock.now() + HOUR_MS);
    await page.reload();
    await signIn(page, backend, user);
    return page;
  }

  const runnerPage = await openWithWrongClock(runner, `/tasks/${task.id}`);
  await expect(runnerPage.getByText(/Locked\. Opens in\s+[89]:\d\d/)).toBeVisible();
  await expect(runnerPage.getByText(/11 Jan 2027, 9:00 am/).first()).toBeVisible();

  // In Los Angeles it is still 10 January.
  const advocatePage = await openWithWrongClock(advocate, '/');
  await expect(advocatePage.getByText('1 filing due today')).toBeVisible();
});
