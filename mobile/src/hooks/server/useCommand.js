import { useCallback, useRef } from 'react';
import uuid from 'react-native-uuid';
import { isRetryableError } from '../../api/AppError';
import { callCommand } from '../../api/commands';
import { useAsyncAction } from './useAsyncAction';

/**
 * `useAsyncAction` for a server command. Repeating an input whose reply was lost sends the same
 * `requestId`, so the server returns its first result and does not act twice.
 */
export function useCommand(commandName) {
  const unansweredRequestRef = useRef(null);

  const sendCommand = useCallback(
    async (input) => {
      const fingerprint = JSON.stringify([commandName, input]);
      if (unansweredRequestRef.current?.fingerprint !== fingerprint) {
        unansweredRequestRef.current = { fingerprint, requestId: uuid.v4() };
      }
      const { requestId } = unansweredRequestRef.current;
      try {
        const result = await callCommand(commandName, { requestId, ...input });
        unansweredRequestRef.current = null;
        return result;
      } catch (error) {
        if (!isRetryableError(error)) unansweredRequestRef.current = null;
        throw error;
      }
    },
    [commandName],
  );

  return useAsyncAction(sendCommand);
}
