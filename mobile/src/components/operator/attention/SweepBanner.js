import { useTranslation } from 'react-i18next';

import Banner from '../../ui/Banner';

export default function SweepBanner({ lastRun, isStopped }) {
  const { t } = useTranslation('operator');
  if (isStopped && !lastRun)
    return <Banner tone="danger" title={t('sweep.neverRan')} message={t('sweep.consequence')} />;
  if (isStopped) {
    const message = `${t('sweep.lastRun', { finishedAt: lastRun.finishedAt })} ${t('sweep.consequence')}`;
    return <Banner tone="danger" title={t('sweep.stopped')} message={message} />;
  }
  if (lastRun?.failureCount > 0)
    return <Banner tone="warning" message={t('sweep.failures', { count: lastRun.failureCount })} />;
  return null;
}
