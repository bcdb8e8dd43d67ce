import { createSampleJpeg } from '../../../dev/sampleFiles.js';
import { uploadFile } from '../../../dev/scenarios/uploads.js';
import { readRecord } from '../../../functions/src/core/records.js';

export function readUser(backend, { id }) {
  return readRecord(backend.db.doc(`users/${id}`));
}

export function readRunnerProfile(backend, { id }) {
  return readRecord(backend.db.doc(`runnerProfiles/${id}`));
}

export async function readLatestVerification(backend, user) {
  const { verificationId } = await readUser(backend, user);
  return readRecord(backend.db.doc(`verifications/${verificationId}`));
}

export async function listFileKeys(backend, prefix) {
  const [files] = await (await backend.getBucket()).getFiles({ prefix });
  return files.map((file) => file.name).sort();
}

export async function uploadImage(backend, user) {
  return uploadFile(backend, user, await createSampleJpeg());
}

export async function submitAdvocateForm(backend, advocate, overrides) {
  return backend.call(advocate, 'account.submitAdvocateVerification', {
    fullName: 'Anita Sharma',
    enrolmentId: 'D/1234/2015',
    stateBar: 'DELHI',
    idCardUploadId: await uploadImage(backend, advocate),
    ...overrides,
  });
}

export async function submitRunnerForm(backend, runner, overrides) {
  return backend.call(runner, 'account.submitRunnerVerification', {
    fullName: 'Ravi Kumar',
    phone: '98765 43210',
    aadhaarLast4: '0042',
    courts: ['ROHINI'],
    consent: true,
    frontUploadId: await uploadImage(backend, runner),
    backUploadId: await uploadImage(backend, runner),
    ...overrides,
  });
}
