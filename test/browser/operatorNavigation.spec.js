import { postTask } from '../../dev/scenarios/tasks.js';
import { checkScreen, DESKTOP_VIEWPORT, expect, readTexts, test } from './support/fixtures.js';
import { getExactText } from './support/locators.js';
import { getMenuItem } from './support/operatorDesk.js';

const getScreenTitle = (page) => page.getByRole('heading', { level: 1 });

/** Imitates a phone's 200% text setting, which scales text and leaves the layout's sizes alone. */
function doubleTextSize(page) {
  return page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
    for (const { style } of rules) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property]?.endsWith('px'))
          style[property] = `${parseFloat(style[property]) * 2}px`;
      }
    }
  });
}

test('Back and reload land on the expected screen beside the open drawer', async ({ openDesk }) => {
  const page = await openDesk('/', { viewport: DESKTOP_VIEWPORT });
  await getMenuItem(page, 'Fee Table').press('Enter');
  await expect(page).toHaveURL('/fees');
  await getMenuItem(page, 'Disputes').press('Enter');
  await expect(page).toHaveURL('/disputes');

  await page.goBack();
  await expect(getScreenTitle(page)).toHaveText('Fee Table');
  await page.reload();

  await expect(getScreenTitle(page)).toHaveText('Fee Table');
  await expect(getMenuItem(page, 'Fee Table')).toHaveAttribute('aria-current', 'page');
  await expect(page).toHaveTitle('Fee Table · Dasti');
});

test('a crash in one screen shows a way back', async ({
  backend,
  advocate,
  operator,
  openTask,
  browserProblems,
}) => {
  const task = await postTask(backend, { advocate });
  await backend.runJobs();
  await backend.db.doc(`payments/${task.paymentId}`).update({ 'quote.lines': null });
  const page = await openTask(operator, task);
  await expect(getExactText(page, 'This screen stopped working')).toBeVisible();
  await checkScreen(page, 'crash');

  await page.getByRole('button', { name: 'Go back' }).click();

  await expect(getScreenTitle(page)).toHaveText('Needs Attention');
  expect(browserProblems.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});

test('Escape closes the drawer on a phone', async ({ openDesk }) => {
  const page = await openDesk('/');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await expect(getMenuItem(page, 'Books')).toBeVisible();
  await checkScreen(page, 'operator-drawer');

  await page.keyboard.press('Escape');

  await expect(getMenuItem(page, 'Books')).toBeHidden();
});

test('every section of the desk fits a phone in Hindi', async ({
  backend,
  advocate,
  createTask,
  openDesk,
}) => {
  const task = await createTask('done');
  await backend.call(advocate, 'disputes.openDispute', {
    taskId: task.id,
    text: 'रसीद पर मुहर नहीं है।',
  });
  const texts = readTexts('hi', 'operator');
  const titles = {
    ...texts.sections,
    inbox: readTexts('hi', 'inbox').title,
    profile: readTexts('hi', 'account').profile.title,
  };
  const page = await openDesk('/', { language: 'hi' });

  for (const [section, title] of Object.entries(titles)) {
    await page.getByRole('button', { name: texts.openMenu }).click();
    await getMenuItem(page, title).click();
    await expect(getScreenTitle(page)).toHaveText(title);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await checkScreen(page, `operator-hindi-${section}`);
  }
});

test('a task with a long title fits a phone at 200% text', async ({
  operator,
  createTask,
  openTask,
}) => {
  const caseTitle = 'Shree Balaji Infrastructure Private Limited vs. Union of India '.repeat(4);
  const task = await createTask('submitted', { caseTitle });
  const page = await openTask(operator, task);
  await expect(page.getByRole('group', { name: 'Money', exact: true })).toBeVisible();

  await doubleTextSize(page);

  await checkScreen(page, 'operator-large-text-task');
  await page.getByRole('button', { name: 'Cancel task' }).click();
  await expect(page.getByRole('button', { name: 'Cancel and refund' })).toBeInViewport({
    ratio: 1,
  });
  await checkScreen(page, 'operator-large-text-sheet');
});
