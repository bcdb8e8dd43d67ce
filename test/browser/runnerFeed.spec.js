import { createRunner, signUp } from '../../dev/scenarios/people.js';
import { readTask, runTaskCommand } from '../../dev/scenarios/tasks.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import {
  getButton,
  getTaskCard,
  getVisibleText,
  openTab,
  readTextsFromTop,
} from './support/locators.js';
import { acceptTask } from './support/runnerSteps.js';

const TOMORROW = '2027-01-12';
const REFERENCE_PATTERN = /DS-\w{6}/;

async function readReferences(page) {
  const texts = await readTextsFromTop(page.getByRole('button', { name: REFERENCE_PATTERN }));
  return texts.map((text) => text.match(REFERENCE_PATTERN)[0]);
}

function expectFeed(page, tasks) {
  return expect.poll(() => readReferences(page)).toEqual(tasks.map(({ reference }) => reference));
}

test('acceptance 4: a task at another court is not in the feed', async ({
  backend,
  createTask,
  openApp,
}) => {
  await createTask('posted', { court: 'ROHINI' });
  const page = await openApp(await createRunner(backend, { courts: ['PATIALA_HOUSE'] }));
  await expect(getVisibleText(page, 'No open tasks at your courts')).toBeVisible();
  await checkScreen(page, 'feed-empty');

  const ownCourtTask = await createTask('posted', { court: 'PATIALA_HOUSE' });

  await expectFeed(page, [ownCourtTask]);
});

test('acceptance 5: a runner under review cannot accept', async ({
  backend,
  createTask,
  openApp,
}) => {
  const task = await createTask('posted');
  const pendingRunner = await createRunner(backend, { verification: 'pending' });
  const page = await openApp(pendingRunner);
  await expect(getTaskCard(page, task)).toBeVisible();
  await checkScreen(page, 'feed-under-review');

  await getTaskCard(page, task).click();

  await expect(getButton(page, 'Accept')).toBeDisabled();
  await expect(getVisibleText(page, 'Awaiting approval')).toBeVisible();
  await expect(
    runTaskCommand(backend, pendingRunner, 'tasks.acceptTask', { taskId: task.id }),
  ).rejects.toMatchObject({ code: 'not_approved' });
});

test("acceptance 6: the advocate's name appears only after accepting", async ({
  advocate,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('posted', {
    courtFeePaise: 150_00,
    papersToCopy: 'Order of 4 January',
  });
  const page = await openApp(runner);
  await getTaskCard(page, task).click();
  await expect(getButton(page, 'Accept')).toBeEnabled();
  for (const privateText of [advocate.fullName, task.caseTitle, task.papersToCopy]) {
    await expect(page.locator('body')).not.toContainText(privateText);
  }
  await checkScreen(page, 'runner-task-open');

  await acceptTask(page);

  for (const privateText of [advocate.fullName, task.caseTitle, task.papersToCopy]) {
    await expect(getVisibleText(page, privateText)).toBeVisible();
  }
  await checkScreen(page, 'runner-task-accepted');
});

test('acceptance 7: of two runners who accept at once, one sees "Already taken"', async ({
  backend,
  runner,
  createTask,
  openTask,
}) => {
  const task = await createTask('posted');
  const secondRunner = await createRunner(backend, { fullName: 'Imran Khan' });
  const pages = await Promise.all([openTask(runner, task), openTask(secondRunner, task)]);
  // Holds both requests until both are sent, so neither runner has seen the other's result.
  const heldRoutes = [];
  for (const page of pages) {
    await page.route('**/task', (route) => heldRoutes.push(route));
    await acceptTask(page);
  }
  await expect.poll(() => heldRoutes.length).toBe(2);

  await Promise.all(heldRoutes.map((route) => route.continue()));

  await expect.poll(async () => (await readTask(backend, task.id)).status).toBe('accepted');
  const { runnerId } = await readTask(backend, task.id);
  const [winnerPage, loserPage] = runnerId === runner.id ? pages : pages.toReversed();
  await expect(getButton(winnerPage, 'I am on the way')).toBeEnabled();
  await expect(loserPage.getByRole('heading', { name: 'Already taken' })).toBeVisible();
  await expect(loserPage.getByRole('alert')).toHaveCount(0);
  await checkScreen(loserPage, 'runner-task-taken');
  await getButton(loserPage, 'See open tasks').click();
  await expect(getVisibleText(loserPage, 'No open tasks at your courts')).toBeVisible();
});

test('the feed lists the most urgent first and narrows by date and court', async ({
  runner,
  createTask,
  openApp,
}) => {
  const laterTask = await createTask('posted', { filingDate: '2027-01-15', service: 'EF_MISC' });
  const tomorrowTask = await createTask('posted', {
    filingDate: TOMORROW,
    court: 'TIS_HAZARI',
    service: 'PF',
  });
  const todayTask = await createTask('posted', { courtFeePaise: 1250_00 });
  const page = await openApp(runner);
  await expectFeed(page, [todayTask, tomorrowTask, laterTask]);
  await expect(getTaskCard(page, todayTask)).toContainText(/₹200.*Today.*₹1,250 court fee/);
  await checkScreen(page, 'feed');

  await openTab(page, 'Tomorrow');
  await expectFeed(page, [tomorrowTask]);

  await getButton(page, 'Filter tasks').click();
  await page.getByRole('radio', { name: 'Rohini' }).click();
  await checkScreen(page, 'feed-filter');
  await getButton(page, 'Show tasks').click();
  await expect(getVisibleText(page, 'No open tasks match this filter')).toBeVisible();

  await openTab(page, 'All');
  await expectFeed(page, [todayTask, laterTask]);
});

test('an urgent task does not move the card under a finger', async ({
  runner,
  createTask,
  openApp,
}) => {
  const tomorrowTask = await createTask('posted', { filingDate: TOMORROW });
  const page = await openApp(runner, { hasTouch: true });
  await expectFeed(page, [tomorrowTask]);
  const box = await getTaskCard(page, tomorrowTask).boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: box.x + 8, y: box.y + box.height / 2 }],
  });

  const todayTask = await createTask('posted');

  await expectFeed(page, [tomorrowTask, todayTask]);
  expect(await getTaskCard(page, tomorrowTask).boundingBox()).toEqual(box);
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expectFeed(page, [todayTask, tomorrowTask]);
});

test('a runner who has not sent the verification form is told why the feed is empty', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await signUp(backend, { role: 'runner' }));

  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'No courts chosen yet')).toBeVisible();
  await checkScreen(page, 'feed-no-courts');
});
