import { isCancellationWindowOpen } from './taskGuards.js';
import { ASSIGNED_STATUSES } from './taskStatuses.js';
import { getTaskParty } from './transitions.js';

const allowAlways = () => null;

function requireNotCancelled({ task }) {
  return task.status === 'cancelled' ? 'task_cancelled' : null;
}

function requireDocumentsUnlocked({ task, now }) {
  if (!ASSIGNED_STATUSES.includes(task.status)) return 'documents_closed';
  return isCancellationWindowOpen(task, now) ? 'documents_locked' : null;
}

/**
 * For each kind of file, the parties that may open it and the guard of each. A party is a relation
 * to the task, or `owner` for the user whom a file outside a task's details belongs to.
 */
const FILE_ACCESS = {
  document: {
    advocate: allowAlways,
    assignedRunner: requireDocumentsUnlocked,
    operator: allowAlways,
  },
  receipt: { advocate: allowAlways, assignedRunner: allowAlways, operator: allowAlways },
  slip: { advocate: allowAlways, assignedRunner: requireNotCancelled, operator: allowAlways },
  proof: { owner: allowAlways, operator: allowAlways },
  portrait: {
    advocate: allowAlways,
    assignedRunner: allowAlways,
    owner: allowAlways,
    operator: allowAlways,
  },
  idImage: { operator: allowAlways },
};

export const FILE_KINDS = Object.keys(FILE_ACCESS);

function getFileParty({ task, ownerId, actor }) {
  if (task) return getTaskParty(task, actor);
  if (actor.role === 'operator') return 'operator';
  return actor.id === ownerId ? 'owner' : null;
}

/**
 * Returns the error code that refuses to open a file, or null when `actor` may open it. The file
 * belongs either to `task` or to the user `ownerId`.
 */
export function checkFileAccess(kind, { task, ownerId, actor, now }) {
  const party = getFileParty({ task, ownerId, actor });
  if (party === null) return 'not_found';
  const guard = FILE_ACCESS[kind][party];
  return guard ? guard({ task, now }) : 'forbidden';
}
