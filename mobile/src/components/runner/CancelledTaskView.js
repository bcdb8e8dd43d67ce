import { useTranslation } from 'react-i18next';

import DisputesCard from '../task/DisputesCard';
import ReportProblemButton from '../task/ReportProblemButton';
import TaskHeaderCard from '../task/TaskHeaderCard';
import Banner from '../ui/Banner';
import Screen from '../ui/Screen';
import CourtFeeClaimCard from './CourtFeeClaimCard';
import TaskEarnings from './TaskEarnings';

/** After a cancellation the runner keeps the feed fields and their own money records only. */
export default function CancelledTaskView({ task, cachedAt, children }) {
  const { t } = useTranslation('runner');
  return (
    <Screen cachedAt={cachedAt}>
      {children}
      <TaskHeaderCard task={task} />
      <Banner
        tone="danger"
        icon="close-circle"
        title={t('cancelled.title')}
        message={t('cancelled.message')}
      />
      <TaskEarnings task={task} />
      <CourtFeeClaimCard task={task} />
      <DisputesCard task={task} />
      <ReportProblemButton task={task} />
    </Screen>
  );
}
