import { create } from 'zustand';
import { callCommand } from '../api/commands';
import { deviceStorage, logStorageError } from './deviceStorage';
import { getServerNow } from './serverClock';

const STORAGE_KEY = 'codeRequest';

/**
 * `codeRequest` is `{ email, resendAt, expiresAt }` while a code is awaited. It is saved because
 * Android may kill the app while the user reads the code in their mail app.
 */
export const useSignInStore = create(() => ({ codeRequest: null }));

export async function restoreCodeRequest() {
  const codeRequest = await deviceStorage.getItem(STORAGE_KEY);
  if (!codeRequest) return;
  if (codeRequest.expiresAt > getServerNow()) useSignInStore.setState({ codeRequest });
  else await clearCodeRequest();
}

export async function clearCodeRequest() {
  useSignInStore.setState({ codeRequest: null });
  await deviceStorage.removeItem(STORAGE_KEY).catch(logStorageError);
}

/** `resend_too_soon` means that a valid code is already in the inbox, as after a lost reply. */
function recoverEarlierRequest(error) {
  if (error.code !== 'resend_too_soon') throw error;
  return error.details;
}

export async function requestSignInCode({ email, language }) {
  const { resendAt, expiresAt } = await callCommand('signIn.requestCode', {
    email,
    language,
  }).catch(recoverEarlierRequest);
  const codeRequest = { email, resendAt, expiresAt };
  useSignInStore.setState({ codeRequest });
  await deviceStorage.setItem(STORAGE_KEY, codeRequest).catch(logStorageError);
  return codeRequest;
}
