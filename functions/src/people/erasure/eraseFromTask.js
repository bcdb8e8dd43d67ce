import { buildTaskSearchTokens } from '@dasti/domain/search';
import { readRecord, readRecords } from '../../core/records.js';
import { deleteFiles } from '../../files/deleteFiles.js';
import { ERASED_TEXT } from './textMask.js';

/** The case belongs to the advocate, so it is erased with them and outlives the runner. */
const ERASURE_BY_ROLE = {
  advocate: {
    nameField: 'advocateName',
    fileDirectories: ['documents', 'slips', 'proofs'],
    buildChanges: ({ reference }) => ({
      caseNumber: ERASED_TEXT,
      caseTitle: ERASED_TEXT,
      courtRoom: null,
      instructions: null,
      cnr: null,
      partyToServe: null,
      nextHearingDate: null,
      papersToCopy: null,
      filingNumber: null,
      copyReminderDueAt: null,
      searchTokens: buildTaskSearchTokens({ reference }),
    }),
  },
  runner: {
    nameField: 'runnerFirstName',
    fileDirectories: ['slips', 'proofs'],
    buildChanges: () => ({ runnerHasPortrait: false }),
  },
};

async function deleteDocumentRecords({ db, user }, batch, task) {
  if (task.advocateId !== user.id) return;
  const references = await db.collection(`tasks/${task.id}/documents`).listDocuments();
  references.forEach((reference) => batch.delete(reference));
}

async function eraseMessages({ db, user, maskText }, batch, task) {
  const messages = db.collection(`tasks/${task.id}/messages`);
  for (const { id, senderId, text } of await readRecords(messages)) {
    if (senderId === user.id) batch.delete(messages.doc(id));
    else batch.update(messages.doc(id), { text: maskText(text) });
  }
}

async function maskAuditReasons({ db, maskText }, batch, task) {
  const entries = await readRecords(db.collection('auditLog').where('taskId', '==', task.id));
  for (const { id, reason } of entries) {
    if (reason) batch.update(db.doc(`auditLog/${id}`), { reason: maskText(reason) });
  }
}

async function eraseClaimProof({ db, maskText }, batch, task) {
  const reference = db.doc(`courtFeeClaims/${task.id}`);
  const claim = await readRecord(reference);
  if (!claim) return;
  batch.update(reference, { proofFileKey: null, proofMime: null, reason: maskText(claim.reason) });
}

function buildErasedBlocker({ user, maskText }, { blocker, runnerId }) {
  if (!blocker) return null;
  const note = runnerId === user.id ? null : maskText(blocker.note);
  return { ...blocker, note, slipFileKey: null };
}

/**
 * Erases `erasure.user` from one paid task. The masked name is committed last, together with every
 * other record of the task, so it is the checkpoint by which a resumed erasure skips the task.
 */
export async function eraseFromTask(erasure, task) {
  const { db, user } = erasure;
  const { nameField, fileDirectories, buildChanges } = ERASURE_BY_ROLE[user.role];
  if (task[nameField] === ERASED_TEXT) return;

  for (const directory of fileDirectories) {
    await deleteFiles(erasure, { prefix: `tasks/${task.id}/${directory}/` });
  }
  const batch = db.batch();
  await Promise.all([
    deleteDocumentRecords(erasure, batch, task),
    eraseMessages(erasure, batch, task),
    maskAuditReasons(erasure, batch, task),
    eraseClaimProof(erasure, batch, task),
  ]);
  batch.update(db.doc(`taskDetails/${task.id}`), {
    ...buildChanges(task),
    blocker: buildErasedBlocker(erasure, task),
    [nameField]: ERASED_TEXT,
  });
  await batch.commit();
}
