import { DAY_MS } from '@dasti/domain/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAdvocate, createRunner, signUp } from '../../../dev/scenarios/people.js';
import { createManualRefund } from '../../../dev/scenarios/refunds.js';
import { createTaskInStatus, startPayment } from '../../../dev/scenarios/tasks.js';
import { uploadImage } from '../../../dev/scenarios/uploads.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { readUser } from '../../support/storedRecords.js';

const { backend, operator } = await setUpFixture();

const eraseUser = ({ id }) => backend.call(operator, 'people.eraseUser', { userId: id });

test('a repeated request keeps its first time', async () => {
  const user = await signUp(backend);
  const requestedAt = backend.clock.now();
  await backend.call(user, 'account.requestDeletion');
  backend.clock.advance(1000);
  await backend.call(user, 'account.requestDeletion');

  expect((await readUser(backend, user)).deletionRequestedAt).toBe(requestedAt);
});

test('a user who withdrew the request cannot be erased', async () => {
  const user = await signUp(backend);
  await backend.call(user, 'account.requestDeletion');
  await backend.call(user, 'account.withdrawDeletion');

  await expect(eraseUser(user)).rejects.toMatchObject({ code: 'deletion_not_requested' });
});

test('requests are limited to ten a day', async () => {
  const user = await signUp(backend);
  for (let count = 0; count < 10; count += 1) {
    await backend.call(user, 'account.requestDeletion');
    await backend.call(user, 'account.withdrawDeletion');
  }
  await expect(backend.call(user, 'account.requestDeletion')).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('erasure removes the request from the queue', async () => {
  const user = await signUp(backend);
  await backend.call(user, 'account.requestDeletion');
  await eraseUser(user);

  expect(await readUser(backend, user)).toMatchObject({
    state: 'erased',
    deletionRequestedAt: null,
  });
});

describe('blockers', () => {
  let advocate;
  let runner;

  beforeEach(async () => {
    advocate = await createAdvocate(backend);
    runner = await createRunner(backend, { upiId: 'ravi@okbank' });
  });

  const createTask = (status) => createTaskInStatus(backend, { advocate, runner, status });

  async function readBlockers({ id }) {
    return (await backend.call(operator, 'people.getErasureBlockers', { userId: id })).blockers;
  }

  test('a blocker refuses the erasure', async () => {
    await createTask('posted');
    await backend.call(advocate, 'account.requestDeletion');
    await expect(eraseUser(advocate)).rejects.toMatchObject({ code: 'erasure_blocked' });
  });

  test('an active task blocks both parties', async () => {
    const { id, reference } = await createTask('accepted');
    const expected = [{ kind: 'liveTask', id, taskId: id, reference, amountPaise: null }];

    expect(await readBlockers(advocate)).toEqual(expected);
    expect(await readBlockers(runner)).toEqual(expected);
  });

  test('an unconfirmed payment blocks the advocate', async () => {
    await startPayment(backend, { advocate, task: await createTask('draft') });
    expect(await readBlockers(advocate)).toMatchObject([{ kind: 'payment', amountPaise: 389_40 }]);
  });

  test('a refund blocks the advocate until the gateway confirms it', async () => {
    await createTask('cancelled');
    expect(await readBlockers(advocate)).toMatchObject([{ kind: 'refund', amountPaise: 389_40 }]);

    await backend.runJobs();
    expect(await readBlockers(advocate)).toEqual([]);
  });

  test('a manual refund blocks the advocate for 14 days', async () => {
    const { id } = await createManualRefund(backend, { advocate, operator });
    backend.clock.advance(14 * DAY_MS - 1);
    expect(await readBlockers(advocate)).toMatchObject([{ kind: 'manualRefund', id }]);

    backend.clock.advance(1);
    expect(await readBlockers(advocate)).toEqual([]);
  });

  test('an earning blocks the runner until its payout is paid', async () => {
    await createTask('done');
    expect(await readBlockers(runner)).toMatchObject([{ kind: 'earning', amountPaise: 200_00 }]);

    const { payoutId } = await backend.call(operator, 'payouts.startPayout', {
      runnerId: runner.id,
    });
    expect(await readBlockers(runner)).toMatchObject([{ kind: 'payout', amountPaise: 200_00 }]);

    await backend.call(operator, 'payouts.markPayoutPaid', { payoutId, bankReference: 'UTR1234' });
    expect(await readBlockers(runner)).toEqual([]);
  });

  test("the runner's open dispute blocks the advocate", async () => {
    const { id: taskId } = await createTask('done');
    await backend.call(runner, 'disputes.openDispute', { taskId, text: 'Printing was not paid.' });
    expect(await readBlockers(advocate)).toMatchObject([{ kind: 'dispute', taskId }]);
  });

  test("the runner's open court fee claim blocks the advocate", async () => {
    const { id: taskId } = await createTask('done');
    const proofUploadId = await uploadImage(backend, runner);
    await backend.call(runner, 'earnings.claimCourtFee', {
      taskId,
      amountPaise: 20_00,
      proofUploadId,
    });
    expect(await readBlockers(advocate)).toMatchObject([{ kind: 'courtFeeClaim', taskId }]);
  });
});
