import { useCallback, useState } from 'react';
import uuid from 'react-native-uuid';
import { signInWithToken } from '../../api/auth';
import { callCommand } from '../../api/commands';
import { updateSession } from '../../store/session';
import { clearCodeRequest } from '../../store/signIn';
import { useAsyncAction } from '../server/useAsyncAction';

/** `run(code)` exchanges the code that was sent to `email` for a session. */
export function useVerifyCode(email) {
  // A code works once. Repeating `requestId` lets this screen retry it after a lost reply.
  const [requestId] = useState(() => uuid.v4());

  const verifyCode = useCallback(
    async (code) => {
      const { token } = await callCommand('signIn.verifyCode', { email, code, requestId });
      const userId = await signInWithToken(token);
      await Promise.all([updateSession({ userId }), clearCodeRequest()]);
      return userId;
    },
    [email, requestId],
  );

  return useAsyncAction(verifyCode);
}
