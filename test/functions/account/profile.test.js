import { describe, expect, test } from 'vitest';
import { createRunner, ensureOperator } from '../../../dev/scenarios/people.js';
import { advanceTask, createTaskInStatus, readTask } from '../../../dev/scenarios/tasks.js';
import { uploadImage } from '../../../dev/scenarios/uploads.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { listFileKeys, readRunnerProfile, readUser } from '../../support/storedRecords.js';

const { backend, advocate } = await setUpFixture();

test('updatePhone stores the normalized number without a new review', async () => {
  const runner = await createRunner(backend);
  await backend.call(runner, 'account.updatePhone', { phone: '091000 00002' });

  expect(await readUser(backend, runner)).toMatchObject({
    phone: '+919100000002',
    verificationState: 'approved',
  });
});

describe('updatePortrait', () => {
  async function updatePortrait(runner, uploadId) {
    await backend.call(runner, 'account.updatePortrait', { uploadId });
    await backend.runJobs();
  }

  test('replaces the stored portrait', async () => {
    const runner = await createRunner(backend, { hasPortrait: true });
    const uploadId = await uploadImage(backend, runner);
    await updatePortrait(runner, uploadId);

    const prefix = `users/${runner.id}/portraits/`;
    expect(await listFileKeys(backend, prefix)).toEqual([prefix + uploadId]);
    expect((await readRunnerProfile(backend, runner)).portraitFileKey).toBe(prefix + uploadId);
  });

  test('removes the portrait for a null uploadId', async () => {
    const runner = await createRunner(backend, { hasPortrait: true });
    await updatePortrait(runner, null);

    expect(await listFileKeys(backend, `users/${runner.id}/portraits/`)).toEqual([]);
    expect((await readRunnerProfile(backend, runner)).portraitFileKey).toBeNull();
  });

  test('shows on a task that the runner already accepted', async () => {
    const runner = await createRunner(backend);
    const task = await createTaskInStatus(backend, { advocate, runner, status: 'accepted' });
    await updatePortrait(runner, await uploadImage(backend, runner));

    expect((await readTask(backend, task.id)).runnerHasPortrait).toBe(true);
  });
});

describe('dropCourt', () => {
  const courts = ['TIS_HAZARI', 'ROHINI'];
  const dropRohini = (runner) => backend.call(runner, 'account.dropCourt', { court: 'ROHINI' });

  test('removes the court without a new review', async () => {
    const runner = await createRunner(backend, { courts });
    await dropRohini(runner);

    expect(await readRunnerProfile(backend, runner)).toMatchObject({
      approved: true,
      courts: ['TIS_HAZARI'],
    });
  });

  test('lets the runner finish a task that they accepted at that court', async () => {
    const runner = await createRunner(backend, { courts });
    const task = await createTaskInStatus(backend, { advocate, runner, status: 'accepted' });
    await dropRohini(runner);

    const submittedTask = await advanceTask(backend, { task, runner, status: 'submitted' });
    expect(submittedTask.submittedAt).toBe(backend.clock.now());
  });

  test('refuses the only court', async () => {
    const runner = await createRunner(backend, { courts: ['ROHINI'] });
    await expect(dropRohini(runner)).rejects.toMatchObject({ code: 'last_court' });
  });

  test('is not reverted by the approval of an earlier submission', async () => {
    const runner = await createRunner(backend, { courts, verification: 'pending' });
    await dropRohini(runner);
    await backend.call(await ensureOperator(backend), 'people.reviewVerification', {
      verificationId: (await readUser(backend, runner)).verificationId,
      decision: 'approved',
    });

    expect((await readRunnerProfile(backend, runner)).courts).toEqual(['TIS_HAZARI']);
  });
});

describe('updateBilling', () => {
  const billing = { name: 'Sharma Chambers', address: 'Chamber 12, Rohini', stateCode: '07' };
  const updateBilling = (gstin) =>
    backend.call(advocate, 'account.updateBilling', { ...billing, gstin });

  test.each([
    ['07zzzpz0001z1zb', '07ZZZPZ0001Z1ZB'],
    ['', null],
  ])('stores the GSTIN %j as %j', async (typedGstin, gstin) => {
    await updateBilling(typedGstin);
    expect((await readUser(backend, advocate)).billing).toEqual({ ...billing, gstin });
  });

  test('refuses a GSTIN of another state', async () => {
    await expect(updateBilling('09ZZZFZ0002Z1ZR')).rejects.toMatchObject({
      code: 'gstin_state_mismatch',
    });
  });
});
