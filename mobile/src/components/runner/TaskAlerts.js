import { toIstDate } from '@dasti/domain/istDates';
import { isCancellationWindowOpen } from '@dasti/domain/taskGuards';
import {
  ASSIGNED_STATUSES,
  IN_PROGRESS_STATUSES,
  isHeldByCourtClosure,
} from '@dasti/domain/taskStatuses';
import { useTranslation } from 'react-i18next';

import Countdown from '../task/Countdown';
import Banner from '../ui/Banner';

/** What the runner must know before the next step. `actions` is the useTaskActions result. */
export default function TaskAlerts({ task, actions }) {
  const { t } = useTranslation('runner');
  const { now, isAllowed } = actions;
  const isInProgress = IN_PROGRESS_STATUSES.includes(task.status);
  const isCancellable =
    ASSIGNED_STATUSES.includes(task.status) && isCancellationWindowOpen(task, now);
  const windowMessage = (
    <>
      {`${t('alerts.windowMessage')} `}
      <Countdown endsAt={task.windowEndsAt} variant="strong" />
    </>
  );
  return (
    <>
      {isCancellable && (
        <Banner
          tone="warning"
          icon="hourglass"
          title={t('alerts.windowTitle')}
          message={windowMessage}
        />
      )}
      {isInProgress && task.filingDate < toIstDate(now) && (
        <Banner tone="warning" title={t('alerts.overdueTitle')} message={t('alerts.askAdvocate')} />
      )}
      {isHeldByCourtClosure(task) && (
        <Banner
          tone="warning"
          icon="calendar"
          title={t('alerts.courtClosedTitle')}
          message={t('alerts.askAdvocate')}
        />
      )}
      {isAllowed('replaceReceipt') && (
        <Banner
          tone="warning"
          title={t('alerts.voidedTitle')}
          message={
            task.receiptVoidReason
              ? t('alerts.voidedReason', { reason: task.receiptVoidReason })
              : t('alerts.voidedMessage')
          }
        />
      )}
    </>
  );
}
