import { deleteAccountFiles } from '../device/accountFiles';
import { clearAccountStorage } from './accountStorage';
import { resetLiveSources } from './liveSources';
import { removeCachedRecord } from './offlineCache';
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

/** Handlers exist only for modules that have loaded, but files also remain from earlier runs. */
async function wipeFiles(taskId) {
  try {
    await Promise.all([...wipeHandlers].map((handler) => handler({ taskId })));
  } finally {
    await deleteAccountFiles(taskId ?? '');
  }
}

/** Deletes all that this device keeps for the account, except the session itself. */
export async function wipeAccountData() {
  queryClient.clear();
  await Promise.all([clearAccountStorage(), wipeFiles(null)]);
}

/** Deletes this device's copy of a task that the account may no longer read. */
export async function wipeTaskData(taskId) {
  // Concurrent, because the cache can take seconds, in which the runner may start a court fee claim.
  await Promise.all([
    clearAccountStorage({ keyFragment: taskId }),
    wipeFiles(taskId),
    removeCachedRecord(taskId),
  ]);
  resetLiveSources((key) => key === `taskDetails/${taskId}` || key.startsWith(`tasks/${taskId}/`));
}
