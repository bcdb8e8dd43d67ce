import { UNSUBMITTED_STATUSES } from '@dasti/domain/taskStatuses';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdvocateTasks } from '../../hooks/advocate/useAdvocateTasks';
import { useFormatters } from '../../hooks/text/useFormatters';
import { useToday } from '../../hooks/time/useToday';
import HeroCard from '../ui/HeroCard';

export default function TodayCard() {
  const { t } = useTranslation('advocate');
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const { items: tasks, cachedAt, isLive, hasMore, loadMore } = useAdvocateTasks('active');

  // The list is sorted by filing date, so today's count is complete once a later date has loaded.
  const needsNextPage = isLive && hasMore && tasks.at(-1)?.filingDate <= today;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, tasks.length, loadMore]);

  const unfiledTasks = tasks.filter(({ status }) => UNSUBMITTED_STATUSES.includes(status));
  const dueTasks = unfiledTasks.filter(({ filingDate }) => filingDate === today);
  const alertCounts = {
    blocked: unfiledTasks.filter(({ blocker }) => blocker).length,
    overdue: unfiledTasks.filter(({ filingDate }) => filingDate < today).length,
    unassigned: dueTasks.filter(({ status }) => status === 'posted').length,
    submitted: tasks.length - unfiledTasks.length,
  };
  const subtitle = Object.entries(alertCounts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`today.alert.${name}`, { count }))
    .join(' · ');
  const dueText =
    dueTasks.length > 0 ? t('today.due', { count: dueTasks.length }) : t('today.nothingDue');

  return (
    <HeroCard
      label={`${formatWeekday(today)}, ${formatDate(today)}`}
      title={cachedAt === null ? t('today.title') : dueText}
      subtitle={subtitle}
      icon="today-outline"
    />
  );
}
