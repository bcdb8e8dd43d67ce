import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import TaskHeaderCard from '../task/TaskHeaderCard';
import HeroStats from '../ui/HeroStats';

export default function RunnerTaskHeader({ task }) {
  const { t } = useTranslation('runner');
  const stats = [
    { label: t('amounts.payout'), value: formatRupees(task.payoutPaise) },
    { label: t('terms:feeLine.court'), value: formatRupees(task.courtFeePaise) },
  ];
  return (
    <TaskHeaderCard task={task}>
      <HeroStats stats={stats} />
    </TaskHeaderCard>
  );
}
