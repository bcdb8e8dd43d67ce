import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import DraftsCard from '../../components/advocate/DraftsCard';
import HomeHeader from '../../components/advocate/HomeHeader';
import NoActiveTasks from '../../components/advocate/NoActiveTasks';
import TaskCard from '../../components/task/TaskCard';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import { useAdvocateTaskSearch } from '../../hooks/advocate/useAdvocateTaskSearch';
import { useAdvocateTasks } from '../../hooks/advocate/useAdvocateTasks';
import { useUnreadThreadTaskIds } from '../../hooks/inbox/useUnreadNotices';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation('advocate');
  const [groupName, setGroupName] = useState('active');
  const [searchText, setSearchText] = useState('');
  const groupList = useAdvocateTasks(groupName);
  const searchList = useAdvocateTaskSearch(searchText);
  const unreadThreadTaskIds = useUnreadThreadTaskIds();
  const isSearching = searchText.trim() !== '';
  const isActiveGroup = !isSearching && groupName === 'active';
  // A held-up task waits for the advocate, so it comes before the drafts and the other tasks.
  const blockedTasks = isActiveGroup ? groupList.items.filter((task) => task.blockedAt) : [];

  const renderTask = useCallback(
    ({ item: task }) => (
      <TaskCard
        task={task}
        hasUnreadMessage={unreadThreadTaskIds.has(task.id)}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      />
    ),
    [navigation, unreadThreadTaskIds],
  );

  const header = (
    <>
      <HomeHeader
        searchText={searchText}
        isSearching={isSearching}
        groupName={groupName}
        onChangeSearchText={setSearchText}
        onChangeGroup={setGroupName}
      />
      {blockedTasks.map((task) => (
        <Fragment key={task.id}>{renderTask({ item: task })}</Fragment>
      ))}
      {isActiveGroup && <DraftsCard />}
    </>
  );

  function getListProps() {
    if (isSearching) {
      const message = searchList.hasMore ? t('search.hasOlderTasks') : t('search.emptyMessage');
      const empty = { icon: 'search-outline', title: t('search.emptyTitle'), message };
      // A short list of matches is always at its end, which would page through the whole history.
      return { list: searchList, empty, onEndReached: undefined };
    }
    if (blockedTasks.length > 0) {
      return { list: groupList, items: groupList.items.filter((task) => !task.blockedAt) };
    }
    if (groupList.status !== 'ready') return { list: groupList };
    if (isActiveGroup) return { list: groupList, ListEmptyComponent: NoActiveTasks };

    const title = t(`home.group.${groupName}.emptyTitle`);
    const message = t(`home.group.${groupName}.emptyMessage`);
    return { list: groupList, empty: { title, message } };
  }

  return (
    <Screen scroll={false} cachedAt={groupList.cachedAt}>
      <DataList header={header} skeletonShape="cards" renderItem={renderTask} {...getListProps()} />
    </Screen>
  );
}
