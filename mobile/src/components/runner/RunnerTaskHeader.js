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
  // Tells apart a day's tasks for one service and court. A posted task has no case fields.
  const caseLabel = task.isCaseNumberPending ? task.caseTitle : task.caseNumber;
  return (
    <TaskHeaderCard task={task} caseLabel={caseLabel}>
      <HeroStats stats={stats} />
    </TaskHeaderCard>
  );
}
