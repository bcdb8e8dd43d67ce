import { readRecord } from '../core/records.js';

export async function readCallerLanguage({ db, user }) {
  const preferences = await readRecord(db.doc(`preferences/${user.id}`));
  return preferences?.language ?? user.language;
}
