import { clearAccountStorage } from './accountStorage';
import { resetLiveSources } from './liveSources';
import { removeCachedListItem } from './offlineCache';
import { queryClient } from './queryClient';

const wipeHandlers = new Set();

/**
 * Registers `handler({ taskId })` to delete data kept outside `accountStorage`. `taskId` is null
 * when all of the account's data must go. Returns a function that unregisters the handler.
 */
export function addWipeHandler(handler) {
  wipeHandlers.add(handler);
  return () => wipeHandlers.delete(handler);
}

function runWipeHandlers(taskId) {
  return Promise.all([...wipeHandlers].map(async (handler) => handler({ taskId })));
}

/** Deletes all that this device keeps for the account, except the session itself. */
export async function wipeAccountData() {
  queryClient.clear();
  await Promise.all([clearAccountStorage(), runWipeHandlers(null)]);
}

/** Deletes this device's copy of a task that the account may no longer read. */
export async function wipeTaskData(taskId) {
  await removeCachedListItem(taskId);
  await Promise.all([clearAccountStorage({ keyFragment: taskId }), runWipeHandlers(taskId)]);
  resetLiveSources((key) => key === `taskDetails/${taskId}` || key.startsWith(`tasks/${taskId}/`));
}
