import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCancellationNoticesQuery, buildCompletedTasksQuery } from '../../api/queries/runner';
import AgendaList from '../../components/runner/AgendaList';
import CancelledTaskCard from '../../components/runner/CancelledTaskCard';
import TaskCard from '../../components/task/TaskCard';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useAssignedTasks } from '../../hooks/runner/useAssignedTasks';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useSession } from '../../hooks/account/useSession';

const TABS = ['active', 'completed', 'cancelled'];
const HISTORY_QUERIES = {
  completed: buildCompletedTasksQuery,
  cancelled: buildCancellationNoticesQuery,
};

export default function MyTasksScreen({ navigation }) {
  const { t } = useTranslation('runner');
  const { user } = useSession();
  const [tab, setTab] = useState('active');
  const isActiveTab = tab === 'active';
  const assignedTasks = useAssignedTasks();
  const history = useLiveList(isActiveTab ? null : HISTORY_QUERIES[tab](user.id), {
    persist: true,
  });

  const openTask = (taskId) => navigation.navigate('TaskDetail', { taskId });
  const renderHistoryItem = ({ item }) =>
    tab === 'completed' ? (
      <TaskCard task={item} onPress={() => openTask(item.id)} />
    ) : (
      <CancelledTaskCard notice={item} onPress={() => openTask(item.taskId)} />
    );

  return (
    <Screen scroll={false} cachedAt={(isActiveTab ? assignedTasks : history).cachedAt}>
      <SegmentedTabs
        label={t('myTasks.title')}
        options={TABS.map((value) => ({ value, label: t(`myTasks.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {isActiveTab ? (
        <AgendaList
          list={assignedTasks}
          onOpenTask={openTask}
          onFindTasks={() => navigation.navigate('Feed')}
        />
      ) : (
        <DataList
          key={tab}
          list={history}
          skeletonShape="cards"
          renderItem={renderHistoryItem}
          empty={{ icon: 'archive-outline', title: t(`myTasks.empty.${tab}`) }}
        />
      )}
    </Screen>
  );
}
