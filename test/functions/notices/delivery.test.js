import { MINUTE_MS } from '@dasti/domain/durations';
import { expect, test } from 'vitest';
import { createAdvocate } from '../../../dev/scenarios/people.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { findRecords } from '../../support/storedRecords.js';

const fixture = await setUpFixture();

function listMail({ reference }) {
  return fixture.backend.mailer.messages.filter(({ subject }) => subject.includes(reference));
}

function listPushedUserIds(task, kind) {
  const { calls } = fixture.backend.notifier;
  return calls
    .filter((call) => call.taskId === task.id && call.kind === kind)
    .map(({ userId }) => userId);
}

async function postTaskAndRunJobs(options) {
  const task = await fixture.createTask('posted', options);
  await fixture.backend.runJobs();
  return task;
}

function runNextSweep() {
  fixture.backend.clock.advance(5 * MINUTE_MS);
  return fixture.backend.runSweep();
}

test('the e-mail of a notice links to its task', async () => {
  const task = await postTaskAndRunJobs();
  expect(listMail(task)).toEqual([
    {
      to: fixture.advocate.email,
      subject: `Dasti: Task posted (${task.reference})`,
      text: expect.stringContaining(`https://app.dasti.test/tasks/${task.id}`),
    },
  ]);
});

test("the e-mail is in the recipient's language", async () => {
  const advocate = await createAdvocate(fixture.backend, { language: 'hi' });
  const task = await postTaskAndRunJobs({ advocate });
  expect(listMail(task)[0].subject).toBe(`दस्ती: काम पोस्ट हो गया (${task.reference})`);
});

test.each(['mailer', 'notifier'])(
  'a failing %s is retried and nothing is sent twice',
  async (service) => {
    fixture.backend[service].setFailure(new Error('Connection refused.'));
    const task = await postTaskAndRunJobs();
    fixture.backend[service].setFailure(null);
    await runNextSweep();
    expect(listMail(task)).toHaveLength(1);
    expect(listPushedUserIds(task, 'task_posted')).toHaveLength(1);
  },
);

test('a job that keeps failing is reported from its third attempt until it succeeds', async () => {
  fixture.backend.mailer.setFailure(new Error('Connection refused.'));
  await postTaskAndRunJobs();
  const results = [await runNextSweep(), await runNextSweep()];
  fixture.backend.mailer.setFailure(null);
  results.push(await runNextSweep());
  expect(results.map(({ failureCount }) => failureCount)).toEqual([0, 1, 0]);
});

test('the sweep delivers a notice whose trigger never fired', async () => {
  const task = await fixture.createTask('posted');
  await runNextSweep();
  expect(listMail(task)).toHaveLength(1);
});

test('a new task alerts only approved, active runners of its court who have alerts on', async () => {
  const optedOutRunner = await fixture.createRunner();
  await fixture.backend.db.doc(`preferences/${optedOutRunner.id}`).set({ newTaskAlerts: false });
  const suspendedRunner = await fixture.createRunner();
  await fixture.callAsOperator('people.suspendUser', {
    userId: suspendedRunner.id,
    reason: 'Under inquiry',
  });
  await fixture.createRunner({ verification: 'pending' });
  await fixture.createRunner({ courts: ['TIS_HAZARI'] });

  expect(listPushedUserIds(await postTaskAndRunJobs(), 'new_task')).toEqual([fixture.runner.id]);
});

test("a runner's step replaces the notice of the step before it", async () => {
  const task = await fixture.createTask('submitted');
  const notices = await findRecords(fixture.backend, 'notices', { taskId: task.id });
  expect(notices.map(({ kind }) => kind).sort()).toEqual(['task_posted', 'task_submitted']);
});

test('a notice that was replaced before its jobs ran is still mailed', async () => {
  const task = await fixture.createTask('at_court');
  await fixture.backend.runJobs();
  expect(listMail(task).map(({ subject }) => subject)).toContainEqual(
    expect.stringContaining('accepted'),
  );
});
