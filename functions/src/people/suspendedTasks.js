// `partySuspendedAt` lists an active task in the operator's Needs Attention.
import { HOUR_MS } from '@dasti/domain/durations';
import { runTransaction } from '../core/unitOfWork.js';
import { updateTaskDetails } from '../tasks/taskStore.js';
import { buildActiveTasksQuery } from './userTasks.js';

async function isSuspended(unit, userId) {
  return userId !== null && (await unit.get(`users/${userId}`)).state === 'suspended';
}

export async function flagActiveTasks(unit, user) {
  for (const task of await unit.query(buildActiveTasksQuery(unit.db, user))) {
    if (!task.partySuspendedAt) updateTaskDetails(unit, task, { partySuspendedAt: unit.now });
  }
}

export async function unflagActiveTasks(unit, user) {
  for (const task of await unit.query(buildActiveTasksQuery(unit.db, user))) {
    const otherPartyId = task.advocateId === user.id ? task.runnerId : task.advocateId;
    if (await isSuspended(unit, otherPartyId)) continue;
    updateTaskDetails(unit, task, { partySuspendedAt: null });
  }
}

/** Flags a task that was accepted by a request already in flight at the suspension. */
export const flagTasksOfRecentSuspensions = {
  buildQuery: ({ db, clock }) =>
    db.collection('users').where('suspendedAt', '>', clock.now() - HOUR_MS),
  processRecord: (context, user) =>
    runTransaction(context, async (unit) => {
      if (await isSuspended(unit, user.id)) await flagActiveTasks(unit, user);
    }),
};
