import { expect, test } from 'vitest';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

function sendMessage(task, input) {
  return fixture.backend.call(fixture.advocate, 'tasks.sendMessage', {
    taskId: task.id,
    text: 'Counter 4, please',
    ...input,
  });
}

test.each([
  ['posted', 'wrong_status'],
  ['done', 'wrong_status'],
  ['cancelled', 'task_cancelled'],
])('the thread of a %s task is closed', async (status, expectedCode) => {
  await expect(sendMessage(await fixture.createTask(status))).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('a repeated request stores one message', async () => {
  const task = await fixture.createTask('accepted');
  await sendMessage(task, { requestId: 'repeated' });
  await sendMessage(task, { requestId: 'repeated' });
  expect(await fixture.findRecords(`tasks/${task.id}/messages`)).toHaveLength(1);
});

test('several messages leave the recipient one unread notice', async () => {
  const task = await fixture.createTask('accepted');
  await sendMessage(task);
  await sendMessage(task);
  expect(
    await fixture.findRecords('notices', { taskId: task.id, kind: 'message_received' }),
  ).toMatchObject([{ userId: fixture.runner.id, readAt: null }]);
});
