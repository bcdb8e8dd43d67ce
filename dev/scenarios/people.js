import { randomInt, randomUUID } from 'node:crypto';
import { readRecord, readRecords } from '../../functions/src/core/records.js';
import { grantOperator } from '../../functions/src/people/grantOperator.js';
import { createRecordingMailer } from '../stand-ins/createRecordingMailer.js';
import { createBackend } from './createBackend.js';
import { uploadImage } from './uploads.js';

function generateEmail(prefix) {
  return `${prefix}-${randomUUID().slice(0, 8)}@dasti.test`;
}

export function readTokenUserId(customToken) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

/** Requests a code for `email` and resolves to the custom token that the code is exchanged for. */
export async function requestSignInToken(backend, { email, language }) {
  const mailer = createRecordingMailer();
  const { call } = createBackend({ ...backend, mailer });
  const source = { sourceAddress: `127.1.${randomInt(256)}.${randomInt(256)}` };
  await call(null, 'signIn.requestCode', { email, language }, source);
  const [code] = mailer.messages[0].text.match(/\d{6}/);
  const { token } = await call(null, 'signIn.verifyCode', { email, code }, source);
  return token;
}

/** Signs in with an e-mailed code and chooses `role`, unless it is null. */
export async function signUp(
  backend,
  { role = null, email = generateEmail(role ?? 'user'), language } = {},
) {
  const token = await requestSignInToken(backend, { email, language });
  const user = { id: readTokenUserId(token), email, role: null, fullName: null };
  if (role) await backend.call(user, 'account.chooseRole', { role });
  return { ...user, role };
}

export async function createOperator(
  backend,
  { email = generateEmail('operator'), fullName = 'Meera Nair' } = {},
) {
  const { userId } = await grantOperator(backend, { email, fullName });
  return { id: userId, email, role: 'operator', fullName };
}

/** Returns an existing operator, creating the first one when there is none. */
export async function ensureOperator(backend) {
  const [user] = await readRecords(
    backend.db.collection('users').where('role', '==', 'operator').limit(1),
  );
  if (!user) return createOperator(backend, { email: 'operator@dasti.test' });
  return { id: user.id, email: user.email, role: 'operator', fullName: user.fullName };
}

async function reviewSubmission(backend, user, { verification = 'approved', operator }) {
  if (verification === 'pending') return;
  const { verificationId } = await readRecord(backend.db.doc(`users/${user.id}`));
  await backend.call(operator ?? (await ensureOperator(backend)), 'people.reviewVerification', {
    verificationId,
    decision: verification,
    reason: verification === 'rejected' ? 'The photo is too blurred to read.' : null,
  });
}

/** `options.verification` is 'approved' (default), 'pending' or 'rejected'. Others fill the form. */
export async function createAdvocate(backend, options = {}) {
  const { email, language, fullName = 'Anita Sharma', stateBar = 'DELHI' } = options;
  const { enrolmentId = `D/${randomInt(1, 100_000)}/2015` } = options;
  const user = await signUp(backend, { role: 'advocate', email, language });
  await backend.call(user, 'account.submitAdvocateVerification', {
    fullName,
    enrolmentId,
    stateBar,
    idCardUploadId: await uploadImage(backend, user, `Bar Council ID: ${fullName}`),
  });
  await reviewSubmission(backend, user, options);
  return { ...user, fullName };
}

/** Takes the options of `createAdvocate`, with `courts`, `phone`, `hasPortrait` and `upiId`. */
export async function createRunner(backend, options = {}) {
  const {
    email,
    language,
    fullName = 'Ravi Kumar',
    courts = ['ROHINI'],
    hasPortrait,
    upiId,
  } = options;
  const { phone = `98${randomInt(10_000_000, 100_000_000)}`, aadhaarLast4 = '0042' } = options;
  const user = await signUp(backend, { role: 'runner', email, language });
  await backend.call(user, 'account.submitRunnerVerification', {
    fullName,
    phone,
    aadhaarLast4,
    courts,
    consent: true,
    frontUploadId: await uploadImage(backend, user, `Aadhaar front: ${fullName}`),
    backUploadId: await uploadImage(backend, user, `Aadhaar back: ${fullName}`),
    portraitUploadId: hasPortrait ? await uploadImage(backend, user, fullName) : null,
  });
  await reviewSubmission(backend, user, options);
  if (upiId) await backend.call(user, 'earnings.setUpiId', { upiId });
  return { ...user, fullName };
}
