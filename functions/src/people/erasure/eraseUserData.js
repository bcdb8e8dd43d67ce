// `erasure` is the job's context with the erased `user` and `maskText`. Every step is idempotent.
import pLimit from 'p-limit';
import { getAccountFilePrefix } from '../../account/accountImages.js';
import { readPages, readRecords } from '../../core/records.js';
import { runTransaction } from '../../core/unitOfWork.js';
import { deleteDraft } from '../../drafts/deleteDraft.js';
import { deleteFiles } from '../../files/deleteFiles.js';
import { getPartyIds } from '../../tasks/taskStore.js';
import { buildUserTasksQuery } from '../userTasks.js';
import { eraseFromTask } from './eraseFromTask.js';
import { ERASED_TEXT } from './textMask.js';
import { writeMatches } from './writeMatches.js';

const CONCURRENCY = 10;

async function deleteAuthUser({ auth, user }) {
  try {
    await auth.deleteUser(user.id);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

async function deleteAccountData(erasure) {
  const { db, user } = erasure;
  await deleteFiles(erasure, { prefix: getAccountFilePrefix(user.id) });
  await deleteFiles(erasure, { prefix: `incoming/${user.id}/` });
  await db.doc(`preferences/${user.id}`).delete();
  for (const collectionPath of ['verifications', 'notices']) {
    await writeMatches(
      db,
      { collectionPath, filter: ['userId', '==', user.id] },
      (batch, reference) => batch.delete(reference),
    );
  }
}

/** Returns the ids of the parties to those tasks. */
async function eraseFromTasks(erasure) {
  const partyIds = [];
  const limit = pLimit(CONCURRENCY);
  for await (const tasks of readPages(buildUserTasksQuery(erasure.db, erasure.user))) {
    for (const draft of tasks.filter(({ status }) => status === 'draft')) {
      await runTransaction(erasure, (unit) => deleteDraft(unit, draft));
    }
    const paidTasks = tasks.filter(({ status }) => status !== 'draft');
    await limit.map(paidTasks, (task) => eraseFromTask(erasure, task));
    partyIds.push(...paidTasks.flatMap(getPartyIds));
  }
  return partyIds;
}

function eraseFromDisputes({ db, user, maskText }) {
  const matches = { collectionPath: 'disputes', filter: ['partyIds', 'array-contains', user.id] };
  return writeMatches(db, matches, (batch, reference, { raisedBy, text, resolution }) =>
    batch.update(reference, {
      text: raisedBy === user.id ? ERASED_TEXT : maskText(text),
      resolution: maskText(resolution),
    }),
  );
}

function eraseFromPayouts({ db, user }) {
  const matches = { collectionPath: 'payouts', filter: ['runnerId', '==', user.id] };
  return writeMatches(db, matches, (batch, reference) =>
    batch.update(reference, { runnerName: ERASED_TEXT, upiId: ERASED_TEXT }),
  );
}

/** The reason of an action on the account is about the user throughout, so all of it is erased. */
function eraseFromAuditLog({ db, user }) {
  const matches = { collectionPath: 'auditLog', filter: ['userId', '==', user.id] };
  return writeMatches(db, matches, (batch, reference, { reason }) =>
    batch.update(reference, { reason: reason && ERASED_TEXT }),
  );
}

/** Filing records, statements and payout files that others exported can name the user too. */
async function deleteExports(erasure, partyIds) {
  const { db, user } = erasure;
  const operators = await readRecords(db.collection('users').where('role', '==', 'operator'));
  const exporterIds = new Set([user.id, ...partyIds, ...operators.map(({ id }) => id)]);
  await pLimit(CONCURRENCY).map(exporterIds, (exporterId) =>
    deleteFiles(erasure, { prefix: `exports/${exporterId}/` }),
  );
}

export async function eraseUserData(erasure) {
  await deleteAuthUser(erasure);
  await deleteAccountData(erasure);
  const partyIds = await eraseFromTasks(erasure);
  await eraseFromDisputes(erasure);
  await eraseFromPayouts(erasure);
  await eraseFromAuditLog(erasure);
  await deleteExports(erasure, partyIds);
}
