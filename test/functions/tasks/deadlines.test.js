import { addDaysToDate, getIstInstant, toIstDate } from '@dasti/domain/istDates';
import { beforeEach, expect, test } from 'vitest';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();
let today;

beforeEach(() => {
  today = addDaysToDate(toIstDate(fixture.backend.clock.now()), 1);
  fixture.backend.clock.set(getIstInstant(today, '09:00'));
});

async function runSweepAt(time, date = today) {
  const { backend } = fixture;
  await backend.runJobs();
  backend.clock.set(getIstInstant(date, time));
  await backend.runSweep();
  await backend.runJobs();
}

test.each([
  ['posted', '11:00', 'no_runner_warning'],
  ['on_the_way', '13:00', 'not_at_court_warning'],
])('a task still %s at %s warns the advocate and the operator once', async (status, time, kind) => {
  const task = await fixture.createTask(status);
  await runSweepAt(time);
  await runSweepAt('14:00');
  expect(await fixture.listRecipientIds(task, kind)).toEqual(
    [fixture.advocate.id, fixture.operator.id].sort(),
  );
});

test('a task due tomorrow causes no warning today', async () => {
  const task = await fixture.createTask('posted', { filingDate: addDaysToDate(today, 1) });
  await runSweepAt('23:00');
  expect(await fixture.listRecipientIds(task, 'no_runner_warning')).toEqual([]);
});

test('a runner at court causes no warning', async () => {
  const task = await fixture.createTask('at_court');
  await runSweepAt('14:00');
  expect(await fixture.listRecipientIds(task, 'not_at_court_warning')).toEqual([]);
});

test('the advocate is reminded a day before the automatic confirmation', async () => {
  const task = await fixture.createTask('submitted');
  await runSweepAt('09:00', addDaysToDate(today, 1));
  expect(await fixture.listRecipientIds(task, 'auto_confirm_reminder')).toEqual([
    fixture.advocate.id,
  ]);
});

test('a reminder that fell due during a dispute is sent when the dispute is withdrawn', async () => {
  const { backend, advocate, runner } = fixture;
  const task = await fixture.createTask('submitted');
  const dispute = { taskId: task.id, text: 'Printing was not paid.' };
  const { disputeId } = await backend.call(runner, 'disputes.openDispute', dispute);
  await runSweepAt('09:00', addDaysToDate(today, 1));
  expect(await fixture.listRecipientIds(task, 'auto_confirm_reminder')).toEqual([]);

  await backend.call(runner, 'disputes.withdrawDispute', { disputeId });
  await runSweepAt('10:00', addDaysToDate(today, 1));
  expect(await fixture.listRecipientIds(task, 'auto_confirm_reminder')).toEqual([advocate.id]);
});

test('the advocate is reminded on the date that a certified copy is ready', async () => {
  const copyReadyDate = addDaysToDate(today, 5);
  const task = await fixture.createTask('done', { receipt: { copyReadyDate } });
  await runSweepAt('09:00', copyReadyDate);
  expect(await fixture.listRecipientIds(task, 'copy_ready')).toEqual([fixture.advocate.id]);
});

test('two sweeps at midnight IST refund an unaccepted task once', async () => {
  const { backend } = fixture;
  const task = await fixture.createTask('posted');
  await runSweepAt('23:59');
  backend.clock.set(getIstInstant(addDaysToDate(today, 1)));
  await Promise.all([backend.runSweep(), backend.runSweep()]);
  expect((await fixture.readTask(task)).endedBy).toBe('expire');
  expect(await fixture.findRecords('refunds', { taskId: task.id })).toMatchObject([
    { amountPaise: 389_40 },
  ]);
});

test('a corrupt record does not stop the sweep', async () => {
  const corruptTask = await fixture.createTask('posted');
  const task = await fixture.createTask('posted');
  await fixture.backend.db.doc(`taskDetails/${corruptTask.id}`).update({ paymentId: 'missing' });
  await runSweepAt('00:00', addDaysToDate(today, 1));
  expect((await fixture.readTask(task)).status).toBe('cancelled');
  expect((await fixture.readRecord('systemStatus/sweep')).failureCount).toBe(1);
});
