import { uploadImage } from '../../../dev/scenarios/uploads.js';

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
