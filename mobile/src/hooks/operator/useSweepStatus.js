import { MINUTE_MS } from '@dasti/domain/durations';

import { useIsOnline } from '../useIsOnline';
import { useLiveDocument } from '../useLiveDocument';

/** The sweep is scheduled every 5 minutes and may run for 9, so this allows one missed run. */
const SWEEP_OVERDUE_MS = 20 * MINUTE_MS;

/** `lastRun` is null if the sweep never ran, and while its status is unknown. */
export function useSweepStatus(now) {
  const { data: lastRun, status } = useLiveDocument('systemStatus/sweep');
  const isOnline = useIsOnline();
  if (status !== 'ready' || !isOnline) return { lastRun: null, isStopped: false };

  return { lastRun, isStopped: !lastRun || now - lastRun.finishedAt > SWEEP_OVERDUE_MS };
}
