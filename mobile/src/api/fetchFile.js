import uuid from 'react-native-uuid';
import { deleteAccountFiles, findAccountFile } from '../device/accountFiles';
import { downloadFile } from '../device/fileTransfer';
import { accountStorage } from '../store/accountStorage';
import { logStorageError } from '../store/deviceStorage';
import { getActiveUserId } from '../store/session';
import { AppError } from './AppError';
import { callCommand } from './commands';

const TEMPORARY_KEY_PREFIX = 'temporary/';

let temporaryFileCleanup = null;

/** Other apps may still be reading a shared file, so it is deleted only by the app's next run. */
async function createTemporaryKey({ taskId = '' }) {
  temporaryFileCleanup ??= deleteAccountFiles(TEMPORARY_KEY_PREFIX).catch(logStorageError);
  await temporaryFileCleanup;
  return `${TEMPORARY_KEY_PREFIX}${taskId}/${uuid.v4()}`;
}

/** Resolves to the `{ uri, name, mime }` that `fetchFile` saved under `offlineKey`, or to null. */
export async function findOfflineFile(offlineKey) {
  const description = await accountStorage.getItem(offlineKey);
  const uri = description && (await findAccountFile(offlineKey));
  return uri ? { ...description, uri } : null;
}

/**
 * Runs a command that returns a link, downloads it and resolves to `{ uri, name, mime }`. With an
 * `offlineKey`, a phone saves the file and later calls need no network.
 */
export async function fetchFile(commandName, input, { offlineKey } = {}) {
  const offlineFile = offlineKey && (await findOfflineFile(offlineKey));
  if (offlineFile) return offlineFile;

  const userId = getActiveUserId();
  const link = await callCommand(commandName, input);
  const key = offlineKey ?? (await createTemporaryKey(input));
  const uri = await downloadFile(link, key).catch((cause) => {
    throw new AppError('download_failed', { cause });
  });
  if (getActiveUserId() !== userId) {
    // The account's files were wiped during the download.
    await deleteAccountFiles(key);
    throw new AppError('not_signed_in');
  }

  const description = { name: link.name, mime: link.mime };
  if (offlineKey) await accountStorage.setItem(offlineKey, description).catch(logStorageError);
  return { ...description, uri };
}
