import { useEffect } from 'react';

import { useTask } from '../../hooks/task/useTask';
import LoadError from '../ui/LoadError';
import LoadingState from '../ui/LoadingState';
import Screen from '../ui/Screen';

/**
 * Stands in for a saved draft whose snapshot has not arrived. Its listener began before the draft
 * existed, so a new one is opened to read it.
 */
export default function PendingDraft({ taskId }) {
  const { error, retry } = useTask(taskId);

  useEffect(() => {
    retry();
  }, [retry]);

  return <Screen>{error ? <LoadError error={error} onRetry={retry} /> : <LoadingState />}</Screen>;
}
