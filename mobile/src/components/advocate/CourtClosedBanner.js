import { isHeldByCourtClosure } from '@dasti/domain/taskStatuses';
import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner';

export default function CourtClosedBanner({ task }) {
  const { t } = useTranslation('advocate');
  if (!isHeldByCourtClosure(task)) return null;

  const court = t(`terms:court.${task.court}`);
  return (
    <Banner
      tone="warning"
      title={t('wizard:closure.reason.closure', { court, date: task.filingDate })}
      message={t('courtClosed')}
    />
  );
}
