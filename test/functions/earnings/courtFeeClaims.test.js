import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { expect, test } from 'vitest';
import { createSamplePdf } from '../../../dev/sampleFiles.js';
import { uploadFile } from '../../../dev/scenarios/uploads.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

const createTask = (status) => fixture.createTask(status, { courtFeePaise: 50_00 });
const settleClaim = (task, approvedPaise) =>
  fixture.runOversight('settleCourtFee', task, { approvedPaise });
const findTaskRecords = (collectionName, task) =>
  fixture.findRecords(collectionName, { taskId: task.id });

async function claimCourtFee(task, amountPaise) {
  const { backend, runner } = fixture;
  const proofUploadId = await uploadFile(backend, runner, await createSamplePdf());
  const input = { taskId: task.id, amountPaise, proofUploadId };
  await backend.call(runner, 'earnings.claimCourtFee', input);
}

test('repays a fee spent on an abandoned task, whose advocate is refunded in full', async () => {
  const { backend, runner } = fixture;
  const task = await createTask('at_court');
  backend.clock.advance(CANCELLATION_WINDOW_MS);
  await fixture.runTaskCommand(runner, 'tasks.reportBlocker', task, { reason: 'counter_closed' });
  await fixture.runTaskCommand(runner, 'tasks.abandonTask', task);
  await claimCourtFee(task, 50_00);
  await settleClaim(task, 50_00);

  expect(await findTaskRecords('refunds', task)).toMatchObject([{ amountPaise: 439_40 }]);
  expect(await findTaskRecords('adjustments', task)).toMatchObject([
    { kind: 'court_fee', runnerId: runner.id, amountPaise: 50_00 },
  ]);
});

test('repays the difference when the counter charged more', async () => {
  const task = await createTask('done');
  await claimCourtFee(task, 80_00);
  await settleClaim(task, 80_00);
  expect(await findTaskRecords('adjustments', task)).toMatchObject([{ amountPaise: 30_00 }]);
  expect(await findTaskRecords('refunds', task)).toEqual([]);
});

test('refunds the difference to the advocate when the counter charged less', async () => {
  const task = await createTask('done');
  await claimCourtFee(task, 20_00);
  await settleClaim(task, 20_00);
  expect(await findTaskRecords('adjustments', task)).toMatchObject([{ amountPaise: -30_00 }]);
  expect(await findTaskRecords('refunds', task)).toMatchObject([{ amountPaise: 30_00 }]);
});

test('moves nothing on rejection, and accepts a new claim', async () => {
  const task = await createTask('done');
  await claimCourtFee(task, 900_00);
  await settleClaim(task, null);
  await claimCourtFee(task, 90_00);
  expect(await findTaskRecords('adjustments', task)).toEqual([]);
  expect(await findTaskRecords('courtFeeClaims', task)).toMatchObject([
    { state: 'open', amountPaise: 90_00 },
  ]);
});

test.each([
  [80_00, 'court_fee_settled'],
  [null, 'court_fee_rejected'],
])('tells the runner of approvedPaise %j by %s', async (approvedPaise, kind) => {
  const task = await createTask('done');
  await claimCourtFee(task, 80_00);
  await settleClaim(task, approvedPaise);
  expect(await fixture.findRecords('notices', { taskId: task.id, kind })).toMatchObject([
    { userId: fixture.runner.id },
  ]);
});

test('settles a task only once', async () => {
  const task = await createTask('done');
  await claimCourtFee(task, 80_00);
  await settleClaim(task, 80_00);
  await expect(settleClaim(task, 90_00)).rejects.toMatchObject({ code: 'claim_closed' });
  await expect(claimCourtFee(task, 90_00)).rejects.toMatchObject({ code: 'claim_exists' });
});

test('refuses approval before the task has ended', async () => {
  const task = await createTask('submitted');
  await claimCourtFee(task, 80_00);
  await expect(settleClaim(task, 80_00)).rejects.toMatchObject({ code: 'claim_task_active' });
});

test('refuses a claim on a task that was cancelled inside the window', async () => {
  await expect(claimCourtFee(await createTask('cancelled'), 50_00)).rejects.toMatchObject({
    code: 'claim_inside_window',
  });
});
