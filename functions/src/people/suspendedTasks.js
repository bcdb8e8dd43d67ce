// `partySuspendedAt` lists an active task in the operator's Needs Attention.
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
