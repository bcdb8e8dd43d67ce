import { DomainError } from '@dasti/domain/errors';
import { FieldValue } from 'firebase-admin/firestore';
import { queryLines } from '../earnings/earningLines.js';
import { recordNotice } from '../notices/recordNotice.js';
import { getPartyIds, updateTaskDetails } from '../tasks/taskStore.js';

export function loadTaskDisputes(unit, taskId) {
  return unit.query(unit.db.collection('disputes').where('taskId', '==', taskId));
}

/** Notifies the task's parties, except the one who acted. */
export function notifyParties(unit, task, kind) {
  getPartyIds(task)
    .filter((userId) => userId !== unit.actor.id)
    .forEach((userId) => recordNotice(unit, { userId, kind, task }));
}

/** A started payout may already be at the bank, so it is flagged rather than changed. */
async function setLinesHeld(unit, taskId, isHeld) {
  const lines = await queryLines(unit, (collection) =>
    collection.where('taskId', '==', taskId).where('state', '==', 'pending'),
  );
  const disputedTaskIds = isHeld ? FieldValue.arrayUnion(taskId) : FieldValue.arrayRemove(taskId);
  for (const { path, payoutId } of lines) {
    unit.update(path, { isHeld });
    if (payoutId) unit.update(`payouts/${payoutId}`, { disputedTaskIds });
  }
}

/** Changes the count, holds or frees the task's unpaid lines, and returns the changed task. */
export async function changeOpenDisputeCount(unit, task, difference) {
  const openDisputeCount = task.openDisputeCount + difference;
  await setLinesHeld(unit, task.id, openDisputeCount > 0);
  return updateTaskDetails(unit, task, { openDisputeCount, hasDispute: true });
}

/** Resolves an open dispute of `task` and returns the changed task. */
export function closeDispute(unit, { dispute, task, outcome, resolution = null }) {
  if (dispute.state !== 'open') throw new DomainError('dispute_closed');
  unit.update(`disputes/${dispute.id}`, {
    state: 'resolved',
    outcome,
    resolution,
    resolvedAt: unit.now,
  });
  return changeOpenDisputeCount(unit, task, -1);
}

/** Lets the runner who accepts `task` read the open disputes that would hold their payout. */
export async function shareOpenDisputes(unit, task) {
  if (task.openDisputeCount === 0) return;
  const disputes = await loadTaskDisputes(unit, task.id);
  disputes
    .filter(({ state }) => state === 'open')
    .forEach(({ id }) => unit.update(`disputes/${id}`, { partyIds: getPartyIds(task) }));
}
