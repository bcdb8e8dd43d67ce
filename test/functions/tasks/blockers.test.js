import { expect, test } from 'vitest';
import { submitReceipt } from '../../../dev/scenarios/tasks.js';
import { uploadImage } from '../../../dev/scenarios/uploads.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { listFileKeys } from '../../support/storedRecords.js';

const fixture = await setUpFixture();

async function createBlockedTask(options) {
  const task = await fixture.createTask('at_court', options);
  return fixture.runTaskCommand(options?.runner ?? fixture.runner, 'tasks.reportBlocker', task, {
    reason: 'registry_objection',
    note: 'Page 4 is unsigned',
  });
}

test('a blocker notifies the advocate and the operator', async () => {
  const task = await createBlockedTask();
  await fixture.backend.runJobs();
  expect(await fixture.listRecipientIds(task, 'blocker_reported')).toEqual(
    [fixture.advocate.id, fixture.operator.id].sort(),
  );
});

test('a blocker leaves the status unchanged', async () => {
  expect(await createBlockedTask()).toMatchObject({
    status: 'at_court',
    blockedAt: fixture.backend.clock.now(),
  });
});

test('the runner is notified when the advocate clears the blocker', async () => {
  const task = await createBlockedTask();
  await fixture.runTaskCommand(fixture.advocate, 'tasks.clearBlocker', task);
  expect(
    await fixture.findRecords('notices', { taskId: task.id, kind: 'blocker_cleared' }),
  ).toMatchObject([{ userId: fixture.runner.id }]);
});

test('a receipt that ends a blocker deletes its slip', async () => {
  const { backend, runner } = fixture;
  const task = await fixture.createTask('at_court');
  await fixture.runTaskCommand(runner, 'tasks.reportBlocker', task, {
    reason: 'registry_objection',
    slipUploadId: await uploadImage(backend, runner),
  });
  await submitReceipt(backend, { runner, taskId: task.id });
  await backend.runJobs();
  expect(await listFileKeys(backend, `tasks/${task.id}/slips/`)).toEqual([]);
});

test('abandoning refunds the whole payment, court fee included', async () => {
  const task = await createBlockedTask({ courtFeePaise: 50_00 });
  await fixture.runTaskCommand(fixture.runner, 'tasks.abandonTask', task);
  expect(await fixture.findRecords('refunds', { taskId: task.id })).toMatchObject([
    { amountPaise: 439_40 },
  ]);
});

test('abandoning is counted on the runner profile', async () => {
  const runner = await fixture.createRunner();
  await fixture.runTaskCommand(runner, 'tasks.abandonTask', await createBlockedTask({ runner }));
  expect((await fixture.readRecord(`runnerProfiles/${runner.id}`)).abandonedTaskCount).toBe(1);
});

test('abandoning needs a reported blocker', async () => {
  const task = await fixture.createTask('accepted');
  await expect(
    fixture.runTaskCommand(fixture.runner, 'tasks.abandonTask', task),
  ).rejects.toMatchObject({ code: 'blocker_missing' });
});
