import { randomInt } from 'node:crypto';
import { DomainError } from '@dasti/domain/errors';
import { MAX_DRAFT_COUNT } from '@dasti/domain/limits';
import { generateReference } from '@dasti/domain/reference';
import { buildTaskSearchTokens } from '@dasti/domain/search';
import { countRecords } from '../core/records.js';
import { assertTaskAction, createTask } from '../tasks/taskStore.js';
import { assertDraftContent } from './assertDraftContent.js';

/** Every field exists from the start, because Firestore queries skip a document that lacks one. */
const INITIAL_FIELDS = {
  status: 'draft',
  version: 0,
  payoutPaise: null,
  pendingPayment: null,
  paymentId: null,
  postedAt: null,
  cutoffAt: null,
  isCourtClosed: false,
  warningDueAt: null,
  runnerId: null,
  runnerFirstName: null,
  runnerHasPortrait: false,
  acceptedAt: null,
  windowEndsAt: null,
  documentsOpenedAt: null,
  blocker: null,
  blockedAt: null,
  receiptId: null,
  receiptVoidReason: null,
  filingNumber: null,
  copyReadyDate: null,
  copyReminderDueAt: null,
  submittedAt: null,
  submittedMonth: null,
  autoConfirmAt: null,
  confirmReminderDueAt: null,
  endedAt: null,
  endedBy: null,
  openDisputeCount: 0,
  hasDispute: false,
  partySuspendedAt: null,
};

async function findUnusedReference(db) {
  for (;;) {
    const reference = generateReference(randomInt);
    const matchCount = await countRecords(
      db.collection('tasks').where('reference', '==', reference),
    );
    if (matchCount === 0) return reference;
  }
}

function countDrafts(db, advocateId) {
  return countRecords(
    db
      .collection('taskDetails')
      .where('advocateId', '==', advocateId)
      .where('status', '==', 'draft'),
  );
}

function createDraft(unit, { taskId, user, content }, { draftCount, reference }) {
  const fields = {
    ...INITIAL_FIELDS,
    ...content,
    advocateId: user.id,
    advocateName: user.fullName,
  };
  assertTaskAction(unit, fields, 'editDraft');
  if (draftCount >= MAX_DRAFT_COUNT) {
    throw new DomainError('too_many_drafts', { maxCount: MAX_DRAFT_COUNT });
  }

  const searchTokens = buildTaskSearchTokens({ ...content, reference });
  const draft = { ...fields, reference, searchTokens, createdAt: unit.now, updatedAt: unit.now };
  createTask(unit, taskId, draft);
  return { ...draft, id: taskId };
}

/**
 * Resolves to the caller's editable draft `taskId`, which it creates from `content` if it is missing.
 * Most drafts are new, so the two queries that a new one needs do not wait for the read. They run
 * outside the transaction, where they would lock index ranges that every task change writes to.
 */
export async function ensureDraft(unit, request) {
  const { taskId, user, content } = request;
  await assertDraftContent(unit, content);
  const [draft, draftCount, reference] = await Promise.all([
    unit.get(`taskDetails/${taskId}`),
    countDrafts(unit.db, user.id),
    findUnusedReference(unit.db),
  ]);
  if (!draft) return createDraft(unit, request, { draftCount, reference });
  assertTaskAction(unit, draft, 'editDraft');
  return draft;
}

export function toDraftResult({ id, reference, version }) {
  return { taskId: id, reference, version };
}
