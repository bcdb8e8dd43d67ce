import { describe, expect, test } from 'vitest';
import { createSamplePdf } from '../../../dev/sampleFiles.js';
import {
  createAdvocate,
  createOperator,
  createRunner,
  signUp,
} from '../../../dev/scenarios/people.js';
import { uploadFile, uploadImage } from '../../../dev/scenarios/uploads.js';
import { setUpBackend } from '../../support/setUpFixture.js';
import {
  listFileKeys,
  readLatestVerification,
  readRunnerProfile,
  readUser,
} from '../../support/storedRecords.js';
import { submitAdvocateForm, submitRunnerForm } from './verificationForms.js';

const backend = await setUpBackend();
const operator = await createOperator(backend);

function reviewVerification(verificationId, decision, reason) {
  return backend.call(operator, 'people.reviewVerification', { verificationId, decision, reason });
}

async function expectOnlyLatestIdImages(user) {
  await backend.runJobs();
  const { imageKeys } = await readLatestVerification(backend, user);
  expect(await listFileKeys(backend, `users/${user.id}/`)).toEqual(imageKeys.sort());
}

describe('submission', () => {
  test("stores an advocate's normalized form as pending", async () => {
    const advocate = await signUp(backend, { role: 'advocate' });
    await submitAdvocateForm(backend, advocate, { enrolmentId: 'd-1234-2015' });

    expect(await readLatestVerification(backend, advocate)).toMatchObject({
      userId: advocate.id,
      kind: 'bar_council',
      enrolmentId: 'D/1234/2015',
      idNumberMasked: 'D/XXXX/2015',
      state: 'pending',
    });
  });

  test("stores a runner's masked Aadhaar number and the time of consent", async () => {
    const runner = await createRunner(backend, { verification: 'pending', aadhaarLast4: '0042' });

    expect(await readLatestVerification(backend, runner)).toMatchObject({
      kind: 'aadhaar',
      idNumberMasked: 'XXXX XXXX 0042',
      consentedAt: backend.clock.now(),
    });
  });

  test('gives a runner an unapproved profile with each court once', async () => {
    const courts = ['ROHINI', 'TIS_HAZARI', 'ROHINI'];
    const runner = await createRunner(backend, { verification: 'pending', courts });

    expect(await readRunnerProfile(backend, runner)).toMatchObject({
      approved: false,
      courts: ['TIS_HAZARI', 'ROHINI'],
    });
  });

  test.each([
    ['aadhaarLast4', '0000 1111 2222'],
    ['consent', false],
    ['courts', []],
  ])('refuses %s = %j', async (field, value) => {
    const runner = await signUp(backend, { role: 'runner' });
    await expect(submitRunnerForm(backend, runner, { [field]: value })).rejects.toMatchObject({
      code: 'invalid_input',
      details: { field },
    });
  });

  test('names the image that is not a photo', async () => {
    const runner = await signUp(backend, { role: 'runner' });
    const backUploadId = await uploadFile(backend, runner, await createSamplePdf());

    await expect(submitRunnerForm(backend, runner, { backUploadId })).rejects.toMatchObject({
      details: { field: 'backUploadId' },
    });
  });

  test('a repeated request returns its first result', async () => {
    const advocate = await signUp(backend, { role: 'advocate' });
    const input = { requestId: 'request-1', idCardUploadId: await uploadImage(backend, advocate) };
    const firstResult = await submitAdvocateForm(backend, advocate, input);

    expect(await submitAdvocateForm(backend, advocate, input)).toEqual(firstResult);
  });

  test('is refused for an approved advocate', async () => {
    const advocate = await createAdvocate(backend);
    await expect(submitAdvocateForm(backend, advocate)).rejects.toMatchObject({
      code: 'already_verified',
    });
  });
});

describe('resubmission', () => {
  test('returns a rejected account to pending', async () => {
    const advocate = await createAdvocate(backend, { verification: 'rejected' });
    await submitAdvocateForm(backend, advocate);
    expect((await readUser(backend, advocate)).verificationState).toBe('pending');
  });

  test('is limited to twenty a day', async () => {
    const advocate = await signUp(backend, { role: 'advocate' });
    for (let count = 0; count < 20; count += 1) await submitAdvocateForm(backend, advocate);
    await expect(submitAdvocateForm(backend, advocate)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  test('deletes the images that it replaces', async () => {
    const runner = await createRunner(backend, { verification: 'rejected' });
    await submitRunnerForm(backend, runner);
    await expectOnlyLatestIdImages(runner);
  });

  test('keeps an image that it submits again', async () => {
    const runner = await signUp(backend, { role: 'runner' });
    const frontUploadId = await uploadImage(backend, runner);
    await submitRunnerForm(backend, runner, { frontUploadId });
    await submitRunnerForm(backend, runner, { frontUploadId });
    await expectOnlyLatestIdImages(runner);
  });

  test('deletes an image that a refused submission left', async () => {
    const runner = await signUp(backend, { role: 'runner' });
    await expect(submitRunnerForm(backend, runner, { backUploadId: 'missing' })).rejects.toThrow();
    await submitRunnerForm(backend, runner);
    await expectOnlyLatestIdImages(runner);
  });
});

describe('review', () => {
  test('approval records the reviewer and the time', async () => {
    const advocate = await createAdvocate(backend, { operator });
    expect(await readLatestVerification(backend, advocate)).toMatchObject({
      state: 'approved',
      reviewedBy: operator.id,
      reviewedAt: backend.clock.now(),
    });
  });

  test('rejection needs a reason', async () => {
    await expect(reviewVerification('any-id', 'rejected', ' ')).rejects.toMatchObject({
      details: { field: 'reason', cause: 'required' },
    });
  });

  test('rejection stores the reason', async () => {
    const advocate = await signUp(backend, { role: 'advocate' });
    const { verificationId } = await submitAdvocateForm(backend, advocate);
    await reviewVerification(verificationId, 'rejected', 'The card is cut off.');

    expect(await readLatestVerification(backend, advocate)).toMatchObject({
      state: 'rejected',
      reason: 'The card is cut off.',
    });
  });

  test.each(['approved', 'rejected'])('the applicant is notified when %s', async (verification) => {
    const advocate = await createAdvocate(backend, { verification });
    await backend.runJobs();

    expect(backend.notifier.calls.filter(({ userId }) => userId === advocate.id)).toEqual([
      { userId: advocate.id, kind: `verification_${verification}`, taskId: null },
    ]);
  });

  test('a decision does not apply to a submission that replaced the one shown', async () => {
    const advocate = await signUp(backend, { role: 'advocate' });
    const { verificationId } = await submitAdvocateForm(backend, advocate);
    await submitAdvocateForm(backend, advocate, { fullName: 'Someone Else' });

    await expect(reviewVerification(verificationId, 'approved')).rejects.toMatchObject({
      code: 'verification_replaced',
    });
    expect((await readUser(backend, advocate)).verificationState).toBe('pending');
  });

  test('a second decision is refused', async () => {
    const { id } = await readLatestVerification(backend, await createAdvocate(backend));
    await expect(reviewVerification(id, 'rejected', 'Too late.')).rejects.toMatchObject({
      code: 'verification_decided',
    });
  });
});

describe("an approved runner's new submission", () => {
  async function submitChanges() {
    const runner = await createRunner(backend, { fullName: 'Ravi Kumar', courts: ['ROHINI'] });
    const changes = { fullName: 'Ravindra Kumar', courts: ['TIS_HAZARI', 'ROHINI'] };
    return { runner, ...(await submitRunnerForm(backend, runner, changes)) };
  }

  async function readEffectiveFields(runner) {
    const { approved, courts } = await readRunnerProfile(backend, runner);
    return { approved, courts, fullName: (await readUser(backend, runner)).fullName };
  }

  const PREVIOUS_FIELDS = { approved: true, courts: ['ROHINI'], fullName: 'Ravi Kumar' };

  test('changes nothing while it is pending', async () => {
    const { runner } = await submitChanges();
    expect(await readEffectiveFields(runner)).toEqual(PREVIOUS_FIELDS);
  });

  test('changes nothing when it is rejected', async () => {
    const { runner, verificationId } = await submitChanges();
    await reviewVerification(verificationId, 'rejected', 'The name does not match.');
    expect(await readEffectiveFields(runner)).toEqual(PREVIOUS_FIELDS);
  });

  test('sets the name and courts when it is approved', async () => {
    const { runner, verificationId } = await submitChanges();
    await reviewVerification(verificationId, 'approved');
    expect(await readEffectiveFields(runner)).toEqual({
      approved: true,
      courts: ['TIS_HAZARI', 'ROHINI'],
      fullName: 'Ravindra Kumar',
    });
  });

  test('deletes the earlier ID images when it is approved', async () => {
    const { runner, verificationId } = await submitChanges();
    await reviewVerification(verificationId, 'approved');
    await expectOnlyLatestIdImages(runner);
  });
});
