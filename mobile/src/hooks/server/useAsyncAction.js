import { useCallback, useRef, useState } from 'react';
import { useErrorText } from '../text/useErrorText';
import { useOfflineReason } from './useOfflineReason';

const IDLE_STATE = { isPending: false, error: null };

/**
 * Tracks an `action(input)` that needs the network. `run(input, { onError })` resolves to the
 * action's result, or to null when it failed or when an earlier run is still pending.
 */
export function useAsyncAction(action) {
  const [{ isPending, error }, setState] = useState(IDLE_STATE);
  // A second tap can arrive before React renders the pending state.
  const isRunningRef = useRef(false);
  const disabledReason = useOfflineReason();
  const getErrorText = useErrorText();

  const run = useCallback(
    async (input, { onError } = {}) => {
      if (isRunningRef.current) return null;
      isRunningRef.current = true;
      setState({ isPending: true, error: null });
      try {
        const result = await action(input);
        setState(IDLE_STATE);
        return result;
      } catch (actionError) {
        setState({ isPending: false, error: actionError });
        onError?.(actionError);
        return null;
      } finally {
        isRunningRef.current = false;
      }
    },
    [action],
  );

  const reset = useCallback(() => setState((state) => ({ ...state, error: null })), []);

  return {
    run,
    reset,
    isPending,
    error,
    errorText: getErrorText(error),
    disabledReason,
  };
}
