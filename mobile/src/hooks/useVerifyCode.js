import { useCallback, useRef } from 'react';
import { signInWithToken } from '../api/auth';
import { callCommand } from '../api/commands';
import { updateSession } from '../store/session';
import { clearCodeRequest } from '../store/signIn';
import { useAsyncAction } from './useAsyncAction';

/** `run(code)` exchanges the code that was sent to `email` for a session. */
export function useVerifyCode(email) {
  // A code works once, so its token is kept for a retry if the network fails before it is used.
  const verifiedRef = useRef(null);

  const verifyCode = useCallback(
    async (code) => {
      if (verifiedRef.current?.code !== code) {
        const { token } = await callCommand('signIn.verifyCode', { email, code });
        verifiedRef.current = { code, token };
      }
      const userId = await signInWithToken(verifiedRef.current.token);
      await Promise.all([updateSession({ userId }), clearCodeRequest()]);
      return userId;
    },
    [email],
  );

  return useAsyncAction(verifyCode);
}
