import { startActivityAsync } from 'expo-intent-launcher';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { runWithAppLockPaused } from '../store/appLock';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const CAN_SHARE_FILES = true;

export function shareFile({ uri, name, mime }) {
  return runWithAppLockPaused(() => shareAsync(uri, { mimeType: mime, dialogTitle: name }));
}

/**
 * Android opens the user's viewer, or the share sheet when the phone has none for `file.mime`. On
 * iOS the share sheet is the system's way to preview, print and save a file.
 */
export async function openFile(file) {
  if (Platform.OS !== 'android') return shareFile(file);
  try {
    await runWithAppLockPaused(() =>
      startActivityAsync('android.intent.action.VIEW', {
        data: new File(file.uri).contentUri,
        type: file.mime,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      }),
    );
  } catch {
    await shareFile(file);
  }
}
