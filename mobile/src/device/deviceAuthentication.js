import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { runWithAppLockPaused } from '../store/appLock';

/**
 * Asks for a fingerprint, a face or the device's passcode. Resolves to 'authenticated', 'failed',
 * or 'unsecured' when the device has no screen lock to check.
 */
export async function authenticateDeviceOwner(promptMessage) {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unsecured';
    // Android's passcode prompt is a separate activity, which sends the app to the background.
    const { success } = await runWithAppLockPaused(() => authenticateAsync({ promptMessage }));
    return success ? 'authenticated' : 'failed';
  } catch {
    return 'failed';
  }
}
