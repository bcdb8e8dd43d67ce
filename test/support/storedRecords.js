import { readRecord, readRecords, whereEqual } from '../../functions/src/core/records.js';

export function findRecords({ db }, collectionPath, filters = {}) {
  return readRecords(whereEqual(db.collection(collectionPath), filters));
}

export function readUser({ db }, { id }) {
  return readRecord(db.doc(`users/${id}`));
}

export function readRunnerProfile({ db }, { id }) {
  return readRecord(db.doc(`runnerProfiles/${id}`));
}

export async function readLatestVerification(backend, user) {
  const { verificationId } = await readUser(backend, user);
  return readRecord(backend.db.doc(`verifications/${verificationId}`));
}

export async function listFileKeys({ getBucket }, prefix) {
  const [files] = await (await getBucket()).getFiles({ prefix });
  return files.map(({ name }) => name);
}
