import { buildTaskSearchTokens } from '@dasti/domain/search';
import { readRecord } from '../../core/records.js';
import { deleteFiles } from '../../files/deleteFiles.js';
import { getDocumentsPath } from '../../files/documentStore.js';
import { ERASED_TEXT } from './textMask.js';
import { writeMatches } from './writeMatches.js';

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
  const references = await db.collection(getDocumentsPath(task.id)).listDocuments();
  references.forEach((reference) => batch.delete(reference));
}

function eraseMessages({ db, user, maskText }, task) {
  const matches = { collectionPath: `tasks/${task.id}/messages` };
  return writeMatches(db, matches, (batch, reference, { senderId, text }) => {
    if (senderId === user.id) batch.delete(reference);
    else batch.update(reference, { text: maskText(text) });
  });
}

function maskAuditReasons({ db, maskText }, task) {
  const matches = { collectionPath: 'auditLog', filter: ['taskId', '==', task.id] };
  return writeMatches(db, matches, (batch, reference, { reason }) =>
    batch.update(reference, { reason: maskText(reason) }),
  );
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
 * Erases `erasure.user` from one paid task. The masked name is committed last, so it is the
 * checkpoint by which a resumed erasure skips the task.
 */
export async function eraseFromTask(erasure, task) {
  const { db, user, maskText } = erasure;
  const { nameField, fileDirectories, buildChanges } = ERASURE_BY_ROLE[user.role];
  if (task[nameField] === ERASED_TEXT) return;

  for (const directory of fileDirectories) {
    await deleteFiles(erasure, { prefix: `tasks/${task.id}/${directory}/` });
  }
  await Promise.all([eraseMessages(erasure, task), maskAuditReasons(erasure, task)]);

  const batch = db.batch();
  await Promise.all([
    deleteDocumentRecords(erasure, batch, task),
    eraseClaimProof(erasure, batch, task),
  ]);
  batch.update(db.doc(`taskDetails/${task.id}`), {
    ...buildChanges(task),
    blocker: buildErasedBlocker(erasure, task),
    receiptVoidReason: maskText(task.receiptVoidReason ?? null),
    [nameField]: ERASED_TEXT,
  });
  await batch.commit();
}
