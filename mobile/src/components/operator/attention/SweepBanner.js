import { MINUTE_MS } from '@dasti/domain/durations';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import Banner from '../../ui/Banner';

/** The sweep is scheduled every 5 minutes and may run for 9, so this allows one missed run. */
const SWEEP_OVERDUE_MS = 20 * MINUTE_MS;

export default function SweepBanner({ now }) {
  const { t } = useTranslation('operator');
  const { data: sweep, status } = useLiveDocument('systemStatus/sweep');
  const isOnline = useIsOnline();
  if (status !== 'ready' || !isOnline) return null;

  if (!sweep)
    return <Banner tone="danger" title={t('sweep.neverRan')} message={t('sweep.consequence')} />;
  if (now - sweep.finishedAt > SWEEP_OVERDUE_MS) {
    const message = `${t('sweep.lastRun', { finishedAt: sweep.finishedAt })} ${t('sweep.consequence')}`;
    return <Banner tone="danger" title={t('sweep.stopped')} message={message} />;
  }
  if (sweep.failureCount > 0)
    return <Banner tone="warning" message={t('sweep.failures', { count: sweep.failureCount })} />;
  return null;
}
