import { AUTO_CONFIRM_DELAY_MS } from '@dasti/domain/limits';
import { expect, test } from 'vitest';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

async function openDispute(task, user = fixture.advocate, input = {}) {
  const request = { taskId: task.id, text: 'Wrong case on the receipt', ...input };
  return (await fixture.backend.call(user, 'disputes.openDispute', request)).disputeId;
}
const withdrawDispute = (disputeId, user = fixture.advocate) =>
  fixture.backend.call(user, 'disputes.withdrawDispute', { disputeId });
const resolveDispute = (disputeId, input) =>
  fixture.callAsOperator('disputes.resolveDispute', { disputeId, reason: 'Checked', ...input });
const isEarningHeld = async (task) => (await fixture.readRecord(`earnings/${task.id}`)).isHeld;

test('notifies the other party and the operator', async () => {
  const task = await fixture.createTask('accepted');
  await openDispute(task, fixture.runner);
  await fixture.backend.runJobs();
  expect(await fixture.listRecipientIds(task, 'dispute_opened')).toEqual(
    [fixture.advocate.id, fixture.operator.id].sort(),
  );
});

test('holds the automatic confirmation until it is withdrawn', async () => {
  const { backend } = fixture;
  const task = await fixture.createTask('submitted');
  const disputeId = await openDispute(task);
  backend.clock.advance(AUTO_CONFIRM_DELAY_MS);
  await backend.runSweep();
  expect((await fixture.readTask(task)).status).toBe('submitted');

  await withdrawDispute(disputeId);
  await backend.runSweep();
  expect(await fixture.readTask(task)).toMatchObject({ status: 'done', hasDispute: true });
});

test("holds the earning until both parties' disputes are closed", async () => {
  const task = await fixture.createTask('done');
  const advocateDisputeId = await openDispute(task);
  const runnerDisputeId = await openDispute(task, fixture.runner);
  await withdrawDispute(advocateDisputeId);
  expect(await isEarningHeld(task)).toBe(true);
  await resolveDispute(runnerDisputeId);
  expect(await isEarningHeld(task)).toBe(false);
});

test('holds the earning of a task that the operator confirms meanwhile', async () => {
  const task = await fixture.createTask('submitted');
  await openDispute(task);
  await fixture.runOversight('confirmTask', task);
  expect(await isEarningHeld(task)).toBe(true);
});

test('is shared with a runner who accepts the task later', async () => {
  const task = await fixture.createTask('posted');
  const disputeId = await openDispute(task);
  await fixture.runTaskCommand(fixture.runner, 'tasks.acceptTask', task);
  const { partyIds } = await fixture.readRecord(`disputes/${disputeId}`);
  expect(partyIds).toEqual([fixture.advocate.id, fixture.runner.id]);
});

test('is resolved with a refund in one step', async () => {
  const task = await fixture.createTask('done');
  const disputeId = await openDispute(task);
  await resolveDispute(disputeId, { action: 'refund', version: task.version, payRunner: false });

  expect(await fixture.readRecord(`disputes/${disputeId}`)).toMatchObject({
    state: 'resolved',
    outcome: 'refund',
    resolution: 'Checked',
  });
  expect(await fixture.findRecords('adjustments', { taskId: task.id })).toMatchObject([
    { amountPaise: -200_00, isHeld: false },
  ]);
});

test('creates a payable earning when it is resolved by confirming', async () => {
  const task = await fixture.createTask('submitted');
  await resolveDispute(await openDispute(task), { action: 'confirm', version: task.version });
  expect(await fixture.readTask(task)).toMatchObject({ status: 'done', openDisputeCount: 0 });
  expect(await isEarningHeld(task)).toBe(false);
});

test('stays open when its action is refused', async () => {
  const task = await fixture.createTask('accepted');
  const disputeId = await openDispute(task);
  await expect(
    resolveDispute(disputeId, { action: 'confirm', version: task.version }),
  ).rejects.toMatchObject({
    code: 'wrong_status',
  });
  expect((await fixture.readRecord(`disputes/${disputeId}`)).state).toBe('open');
});

test("moves no money without the task's version", async () => {
  const disputeId = await openDispute(await fixture.createTask('posted'));
  await expect(resolveDispute(disputeId, { action: 'cancel' })).rejects.toMatchObject({
    details: { field: 'version', cause: 'required' },
  });
});

test('can be withdrawn only by its author', async () => {
  const disputeId = await openDispute(await fixture.createTask('accepted'));
  await expect(withdrawDispute(disputeId, fixture.runner)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('cannot be closed twice', async () => {
  const disputeId = await openDispute(await fixture.createTask('posted'));
  await withdrawDispute(disputeId);
  await expect(resolveDispute(disputeId)).rejects.toMatchObject({ code: 'dispute_closed' });
});

test('is opened once by a repeated request', async () => {
  const task = await fixture.createTask('posted');
  const disputeId = await openDispute(task, fixture.advocate, { requestId: 'repeated' });
  expect(await openDispute(task, fixture.advocate, { requestId: 'repeated' })).toBe(disputeId);
  expect((await fixture.readTask(task)).openDisputeCount).toBe(1);
});

test('is refused while the same party has an open one', async () => {
  const task = await fixture.createTask('posted');
  await openDispute(task);
  await expect(openDispute(task)).rejects.toMatchObject({ code: 'dispute_already_open' });
});

test("is refused after a party's fifth on one task", async () => {
  const task = await fixture.createTask('posted');
  for (let count = 0; count < 5; count += 1) await withdrawDispute(await openDispute(task));
  await expect(openDispute(task)).rejects.toMatchObject({ code: 'too_many_disputes' });
});
