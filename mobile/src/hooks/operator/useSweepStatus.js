import { MINUTE_MS } from '@dasti/domain/durations';

import { SWEEP_STATUS_PATH } from '../../api/queries/paths';
import { useIsOnline } from '../server/useIsOnline';
import { useLiveDocument } from '../server/useLiveDocument';

/** The sweep is scheduled every 5 minutes and may run for 9, so this allows one missed run. */
const SWEEP_OVERDUE_MS = 20 * MINUTE_MS;

/** `lastRun` is null if the sweep never ran, and while its status is unknown. */
export function useSweepStatus(now) {
  const { data: lastRun, status } = useLiveDocument(SWEEP_STATUS_PATH);
  const isOnline = useIsOnline();
  if (status !== 'ready' || !isOnline) return { lastRun: null, isStopped: false };

  return { lastRun, isStopped: !lastRun || now - lastRun.finishedAt > SWEEP_OVERDUE_MS };
}
