import { useTranslation } from 'react-i18next';

import TaskHeaderCard from '../task/TaskHeaderCard';
import HeroAmounts from './HeroAmounts';

export default function RunnerTaskHeader({ task }) {
  const { t } = useTranslation('runner');
  const amounts = [
    { label: t('amounts.payout'), amountPaise: task.payoutPaise },
    { label: t('terms:feeLine.court'), amountPaise: task.courtFeePaise },
  ];
  return (
    <TaskHeaderCard task={task}>
      <HeroAmounts amounts={amounts} />
    </TaskHeaderCard>
  );
}
