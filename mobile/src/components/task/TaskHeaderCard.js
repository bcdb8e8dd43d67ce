import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import HeroCard from '../ui/HeroCard';
import { getServiceIcon } from './serviceIcons';
import TaskStatusChip from './TaskStatusChip';

/** Uses feed fields only, so it also serves a runner who may not read the case. */
export default function TaskHeaderCard({ task, children }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const dateText = `${formatWeekday(task.filingDate)}, ${formatDate(task.filingDate)}`;
  return (
    <HeroCard
      label={task.reference}
      title={t(`terms:service.${task.service}`)}
      subtitle={`${t(`terms:court.${task.court}`)} · ${dateText}`}
      icon={getServiceIcon(task.service)}
    >
      <TaskStatusChip status={task.status} />
      {children}
    </HeroCard>
  );
}
