import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayLabel } from '../../hooks/runner/useDayLabel';
import { useToday } from '../../hooks/time/useToday';
import { useUnreadThreadTaskIds } from '../../hooks/inbox/useUnreadNotices';
import Chip from '../ui/Chip';
import DataList from '../ui/DataList';
import HeroCard from '../ui/HeroCard';
import { buildAgendaRows, summarizeDay } from './agenda';
import ListHeading from './ListHeading';
import RunnerTaskCard from './RunnerTaskCard';

function DayHero({ taskCount, ...amounts }) {
  const { t } = useTranslation('runner');
  return (
    <HeroCard
      title={t('myTasks.dueCount', { count: taskCount })}
      subtitle={t(amounts.courtFeePaise > 0 ? 'myTasks.payoutAndFees' : 'myTasks.payout', amounts)}
      icon="today-outline"
    />
  );
}

function VisitHeading({ court, date, today }) {
  const { t } = useTranslation('runner');
  const getDayLabel = useDayLabel(today);
  return (
    <ListHeading title={t(`terms:court.${court}`)}>
      {date < today ? (
        <Chip tone="danger" icon="alarm" label={t('myTasks.overdue', { date })} />
      ) : (
        <Chip
          tone={date === today ? 'warning' : 'brand'}
          icon="calendar"
          label={getDayLabel(date)}
        />
      )}
    </ListHeading>
  );
}

/** `list` is the useAssignedTasks result. */
export default function AgendaList({ list, onOpenTask, onFindTasks }) {
  const { t } = useTranslation('runner');
  const today = useToday();
  const unreadThreadTaskIds = useUnreadThreadTaskIds();
  const rows = useMemo(() => buildAgendaRows(list.items), [list.items]);
  const day = summarizeDay(list.items, today);

  function renderRow({ item: row }) {
    if (row.type === 'visitHeading')
      return <VisitHeading court={row.court} date={row.date} today={today} />;
    if (row.type === 'awaitingHeading') return <ListHeading title={t('earnings:state.awaiting')} />;
    return (
      <RunnerTaskCard
        task={row.task}
        hasUnreadMessage={unreadThreadTaskIds.has(row.id)}
        onPress={({ id }) => onOpenTask(id)}
      />
    );
  }

  return (
    <DataList
      list={list}
      skeletonShape="cards"
      items={rows}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      header={day.taskCount > 0 && <DayHero {...day} />}
      empty={{
        icon: 'briefcase-outline',
        title: t('myTasks.empty.active'),
        message: t('myTasks.empty.activeMessage'),
        action: { title: t('findTasks'), onPress: onFindTasks },
      }}
    />
  );
}
