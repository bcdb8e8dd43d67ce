import { advanceTask } from '../../dev/scenarios/tasks.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getTaskCard, getVisibleText } from './support/locators.js';

const getMessageBox = (page) => page.getByRole('textbox', { name: 'Write a message' });
const getThreadPath = (task) => `/tasks/${task.id}/messages`;

async function sendMessage(page, text) {
  await getMessageBox(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getMessageBox(page)).toHaveValue('');
}

test('advocate and runner exchange messages, marked unread until opened', async ({
  advocate,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('accepted');
  const [page, advocatePage] = await Promise.all([
    openApp(runner, { path: '/my-tasks' }),
    openApp(advocate, { path: getThreadPath(task) }),
  ]);
  await expect(getVisibleText(advocatePage, 'No messages yet')).toBeVisible();
  await checkScreen(advocatePage, 'messages-empty');
  await expect(page.getByRole('tab', { name: /^Inbox, \d+ new/ })).toBeVisible();

  await sendMessage(advocatePage, 'Please ask for two copies.');
  await expect(getTaskCard(page, task)).toContainText('New message');
  await getTaskCard(page, task).click();
  await getButton(page, /^Messages.*New message/).click();
  await expect(getVisibleText(page, 'Please ask for two copies.')).toBeVisible();
  await sendMessage(page, 'जी, दो कॉपी लगा दूँगा।');

  await expect(getVisibleText(advocatePage, 'जी, दो कॉपी लगा दूँगा।')).toBeVisible();
  await checkScreen(page, 'messages');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Messages')).toBeVisible();
});

test('a message that was not sent stays in its box, also through a restart', async ({
  runner,
  createTask,
  openApp,
}) => {
  const page = await openApp(runner, { path: getThreadPath(await createTask('accepted')) });
  await getMessageBox(page).fill('Which court room?');
  await page.route('**/task', (route) => route.abort());

  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('reach Dasti');
  await page.reload();

  await expect(getMessageBox(page)).toHaveValue('Which court room?');
});

test('a long thread opens at its newest message and follows new ones', async ({
  backend,
  advocate,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('accepted');
  const postMessage = (text) =>
    backend.call(advocate, 'tasks.sendMessage', { taskId: task.id, text });
  for (let number = 1; number <= 22; number++) await postMessage(`Point ${number}.`);
  const page = await openApp(runner, { path: getThreadPath(task) });
  await expect(getVisibleText(page, 'Point 22.')).toBeInViewport();

  await postMessage('One more thing.');

  await expect(getVisibleText(page, 'One more thing.')).toBeInViewport();
  await getButton(page, 'Show earlier messages').click();
  await expect(getVisibleText(page, 'Point 1.')).toBeVisible();
});

test('the thread closes with the task, and the operator reads it in a dispute', async ({
  backend,
  advocate,
  operator,
  runner,
  createTask,
  openApp,
}) => {
  const task = await createTask('submitted');
  await backend.call(runner, 'tasks.sendMessage', { taskId: task.id, text: 'Filed at counter 3.' });
  const page = await openApp(runner, { path: getThreadPath(task) });
  await expect(getMessageBox(page)).toBeVisible();

  await advanceTask(backend, { task, status: 'done', advocate });
  await backend.call(advocate, 'disputes.openDispute', { taskId: task.id, text: 'Wrong counter.' });
  const operatorPage = await openApp(operator, { path: getThreadPath(task) });

  await expect(getVisibleText(page, 'Messages closed when the task ended.')).toBeVisible();
  for (const readerPage of [page, operatorPage]) {
    await expect(getVisibleText(readerPage, 'Filed at counter 3.')).toBeVisible();
    await expect(getMessageBox(readerPage)).toBeHidden();
  }
  await checkScreen(operatorPage, 'messages-operator');
});
