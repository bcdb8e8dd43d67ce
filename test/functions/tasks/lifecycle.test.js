import { AUTO_CONFIRM_DELAY_MS, CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { expect, test } from 'vitest';
import { submitReceipt } from '../../../dev/scenarios/tasks.js';
import { collectOutcomes } from '../../support/collectOutcomes.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { listFileKeys } from '../../support/storedRecords.js';

const fixture = await setUpFixture();

function submitTaskReceipt(task, input) {
  return submitReceipt(fixture.backend, { runner: fixture.runner, taskId: task.id, ...input });
}

function cancelTask(task) {
  return fixture.runTaskCommand(fixture.advocate, 'tasks.cancelTask', task);
}

test('each status change writes one event, in order', async () => {
  const task = await fixture.createTask('done');
  const events = await fixture.findRecords(`tasks/${task.id}/statusEvents`);
  expect(events.map(({ from, to }) => `${from}>${to}`)).toEqual([
    'draft>posted',
    'posted>accepted',
    'accepted>on_the_way',
    'on_the_way>at_court',
    'at_court>submitted',
    'submitted>done',
  ]);
});

test('the feed document holds only feed fields', async () => {
  const task = await fixture.createTask('submitted');
  expect(Object.keys(await fixture.readRecord(`tasks/${task.id}`)).sort()).toEqual([
    'acceptedAt',
    'court',
    'courtFeePaise',
    'createdAt',
    'filingDate',
    'id',
    'payoutPaise',
    'postedAt',
    'reference',
    'service',
    'status',
    'updatedAt',
    'version',
    'windowEndsAt',
  ]);
});

test('a step cannot be skipped', async () => {
  const task = await fixture.createTask('accepted');
  await expect(
    fixture.runTaskCommand(fixture.runner, 'tasks.markAtCourt', task),
  ).rejects.toMatchObject({ code: 'wrong_status' });
});

test('a stale version is refused', async () => {
  const task = await fixture.createTask('accepted');
  await expect(
    fixture.runTaskCommand(fixture.advocate, 'tasks.cancelTask', task, {
      version: task.version - 1,
    }),
  ).rejects.toMatchObject({ code: 'task_changed' });
});

test('a repeated request returns its first result after the task has moved on', async () => {
  const { backend, runner } = fixture;
  const task = await fixture.createTask('accepted');
  const request = { taskId: task.id, version: task.version, requestId: 'repeated' };
  const firstResult = await backend.call(runner, 'tasks.markOnTheWay', request);
  await fixture.runTaskCommand(runner, 'tasks.markAtCourt', task);
  expect(await backend.call(runner, 'tasks.markOnTheWay', request)).toEqual(firstResult);
});

test('cancelling in the last millisecond of the window refunds and notifies the runner', async () => {
  const { backend, runner } = fixture;
  const task = await fixture.createTask('at_court');
  backend.clock.advance(CANCELLATION_WINDOW_MS - 1);
  await cancelTask(task);
  await backend.runJobs();
  expect((await fixture.readRecord(`payments/${task.paymentId}`)).state).toBe('refunded');
  expect(backend.notifier.calls).toContainEqual(
    expect.objectContaining({ userId: runner.id, kind: 'task_cancelled', taskId: task.id }),
  );
});

test('cancelling is refused when the window ends', async () => {
  const task = await fixture.createTask('accepted');
  fixture.backend.clock.advance(CANCELLATION_WINDOW_MS);
  await expect(cancelTask(task)).rejects.toMatchObject({ code: 'cancellation_window_closed' });
});

test('submitting without an upload names the field', async () => {
  const task = await fixture.createTask('at_court');
  await expect(
    fixture.runTaskCommand(fixture.runner, 'tasks.submitReceipt', task),
  ).rejects.toMatchObject({
    code: 'invalid_input',
    details: { field: 'uploadId' },
  });
});

test('two receipts sent at once leave one', async () => {
  const task = await fixture.createTask('at_court');
  await collectOutcomes([submitTaskReceipt(task), submitTaskReceipt(task)]);
  expect(await fixture.findRecords(`tasks/${task.id}/receipts`)).toHaveLength(1);
});

test("a submitted receipt's upload is deleted", async () => {
  const { backend, runner } = fixture;
  const { receiptId } = await fixture.createTask('submitted');
  await backend.runJobs();
  expect(await listFileKeys(backend, `incoming/${runner.id}/${receiptId}`)).toEqual([]);
});

test('a copy-ready date in the past is refused', async () => {
  const task = await fixture.createTask('at_court');
  await expect(submitTaskReceipt(task, { copyReadyDate: '2020-01-01' })).rejects.toMatchObject({
    code: 'copy_ready_date_passed',
  });
});

test('the sweep confirms a task 48 hours after submission, and no earlier', async () => {
  const { backend } = fixture;
  const task = await fixture.createTask('submitted');
  backend.clock.advance(AUTO_CONFIRM_DELAY_MS - 1);
  await backend.runSweep();
  expect((await fixture.readTask(task)).status).toBe('submitted');

  backend.clock.advance(1);
  await backend.runSweep();
  expect(await fixture.readTask(task)).toMatchObject({ status: 'done', endedBy: 'autoConfirm' });
});
