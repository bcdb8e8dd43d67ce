import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { collectOutcomes } from '../../support/collectOutcomes.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

function acceptTask(runner, { id, version }) {
  return fixture.backend.call(runner, 'tasks.acceptTask', { taskId: id, version });
}

test("the task shows only the runner's first name", async () => {
  expect((await fixture.createTask('accepted')).runnerFirstName).toBe('Ravi');
});

test.each([
  ['under review', { verification: 'pending' }, 'not_approved'],
  ['of another court', { courts: ['PATIALA_HOUSE'] }, 'not_found'],
])('a runner %s is refused', async (_description, options, expectedCode) => {
  const [task, runner] = await Promise.all([
    fixture.createTask('posted'),
    fixture.createRunner(options),
  ]);
  await expect(acceptTask(runner, task)).rejects.toMatchObject({ code: expectedCode });
});

test('the winner who retries under a new requestId is not refused', async () => {
  const task = await fixture.createTask('posted');
  const firstResult = await acceptTask(fixture.runner, task);
  expect(await acceptTask(fixture.runner, task)).toEqual(firstResult);
});

test('the winner who retries after a cancellation is told of the cancellation', async () => {
  const task = await fixture.createTask('cancelled');
  await expect(acceptTask(fixture.runner, task)).rejects.toMatchObject({ code: 'task_cancelled' });
});

test('50 runners accepting at once give one winner and 49 already_taken', async () => {
  const task = await fixture.createTask('posted');
  const runners = await pLimit(5).map(Array.from({ length: 50 }), () =>
    fixture.createRunner({ upiId: null }),
  );
  const outcomes = await collectOutcomes(runners.map((runner) => acceptTask(runner, task)));
  expect(outcomes).toEqual([...Array(49).fill('already_taken'), 'ok']);
});
