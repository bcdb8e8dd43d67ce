import { createDraft, createTaskInStatus, readTask } from '../../dev/scenarios/tasks.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getExactText, getTaskCard } from './support/locators.js';

test('search finds a task outside the loaded list by case number, title or reference', async ({
  backend,
  advocate,
  openApp,
}) => {
  const task = await createTaskInStatus(backend, { advocate, status: 'cancelled' });
  await createDraft(backend, {
    advocate,
    documents: [],
    caseNumber: 'CC 123/2020',
    caseTitle: 'Bansal v. State',
  });
  const page = await openApp(advocate);
  const searchField = page.getByLabel('Search your tasks');

  for (const text of ['cs dj 123 2024', 'kapoor', task.reference.toLowerCase().replace('-', ' ')]) {
    await searchField.fill('unknown party');
    await expect(getExactText(page, 'No task matches')).toBeVisible();
    await searchField.fill(text);
    await expect(getTaskCard(page, task)).toBeVisible();
    await expect(getButton(page, /DS-/)).toHaveCount(1);
  }
  await checkScreen(page, 'home-search');
});

test('several drafts wait on Home, and one can be discarded', async ({
  backend,
  advocate,
  openApp,
}) => {
  const oldestDraft = await createDraft(backend, { advocate, caseTitle: 'Arora v. State' });
  for (const caseTitle of ['Bansal v. State', 'Chopra and Others '.repeat(11)]) {
    await createDraft(backend, { advocate, caseTitle, documents: [] });
  }
  const page = await openApp(advocate);
  await getButton(page, 'More drafts').click();
  await expect(getButton(page, /^Discard draft:/)).toHaveCount(3);
  await checkScreen(page, 'home-drafts');

  await getButton(page, 'Discard draft: Arora v. State').click();
  await getButton(page, 'Discard draft').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, /^Discard draft:/)).toHaveCount(2);
  expect(await readTask(backend, oldestDraft.id)).toBeNull();
});
