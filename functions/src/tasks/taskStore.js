import { DomainError } from '@dasti/domain/errors';
import { checkTaskAction } from '@dasti/domain/transitions';
import { loadRecord, requireRecord, toRecord } from '../core/records.js';

/** The only fields of `tasks/{id}`, which any runner of the court can read while it is posted. */
const FEED_FIELDS = [
  'reference',
  'court',
  'service',
  'filingDate',
  'status',
  'version',
  'payoutPaise',
  'courtFeePaise',
  'createdAt',
  'updatedAt',
  'postedAt',
  'acceptedAt',
  'windowEndsAt',
];

function pickFeedFields(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => FEED_FIELDS.includes(name)));
}

export function getPartyIds(task) {
  return [task.advocateId, task.runnerId].filter(Boolean);
}

export function loadTask(unit, taskId) {
  return loadRecord(unit, `taskDetails/${taskId}`);
}

/** Loads the current state of `task`. A new draft under the id of a deleted one is another task. */
export async function reloadTask(unit, { id, reference }) {
  const task = await loadTask(unit, id);
  if (task.reference !== reference) throw new DomainError('not_found');
  return task;
}

export function assertTaskAction({ actor, now }, task, action) {
  const errorCode = checkTaskAction(action, { task, actor, now });
  if (errorCode) throw new DomainError(errorCode);
}

/**
 * Resolves to `{ task, snapshot }`. It reads outside a transaction, for the checks that precede slow
 * work such as claiming an upload.
 */
export async function readTask({ db }, taskId) {
  const snapshot = await db.doc(`taskDetails/${taskId}`).get();
  return { task: requireRecord(toRecord(snapshot)), snapshot };
}

/** `assertTaskAction` outside a transaction. */
export function assertCallerAction({ actor, clock }, task, action) {
  assertTaskAction({ actor, now: clock.now() }, task, action);
}

/** Reads the task outside a transaction, refusing a caller who cannot take `action` on it now. */
export async function readTaskForAction(context, taskId, action) {
  const { task } = await readTask(context, taskId);
  assertCallerAction(context, task, action);
  return task;
}

export function createTask(unit, taskId, fields) {
  unit.create(`tasks/${taskId}`, pickFeedFields(fields));
  unit.create(`taskDetails/${taskId}`, fields);
}

/** Writes `changes` to both documents of the task under a new version, and returns the result. */
export function updateTask(unit, task, changes) {
  const fields = { updatedAt: unit.now, ...changes, version: task.version + 1 };
  unit.update(`tasks/${task.id}`, pickFeedFields(fields));
  return updateTaskDetails(unit, task, fields);
}

/** For fields outside the feed. The version stays, so a command that is in flight still applies. */
export function updateTaskDetails(unit, task, changes) {
  unit.update(`taskDetails/${task.id}`, changes);
  return { ...task, ...changes };
}
