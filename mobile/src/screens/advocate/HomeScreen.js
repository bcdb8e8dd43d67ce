import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import VerificationBanner from '../../components/account/VerificationBanner';
import DraftsCard from '../../components/advocate/DraftsCard';
import NoActiveTasks from '../../components/advocate/NoActiveTasks';
import TodayCard from '../../components/advocate/TodayCard';
import TaskCard from '../../components/task/TaskCard';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useAdvocateTaskSearch } from '../../hooks/advocate/useAdvocateTaskSearch';
import { useAdvocateTasks } from '../../hooks/advocate/useAdvocateTasks';
import { useUnreadThreadTaskIds } from '../../hooks/inbox/useUnreadNotices';

const GROUP_NAMES = ['active', 'completed', 'cancelled'];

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

  function renderTask(task) {
    return (
      <TaskCard
        task={task}
        hasUnreadMessage={unreadThreadTaskIds.has(task.id)}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      />
    );
  }

  const header = (
    <>
      <VerificationBanner />
      {/* The matches need its space above the keyboard. */}
      {!isSearching && <TodayCard />}
      <SearchField
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!isSearching && (
        <SegmentedTabs
          label={t('home.groups')}
          options={GROUP_NAMES.map((value) => ({
            value,
            label: t(`home.group.${value}.label`),
          }))}
          value={groupName}
          onChange={setGroupName}
        />
      )}
      {blockedTasks.map((task) => (
        <Fragment key={task.id}>{renderTask(task)}</Fragment>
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
      <DataList
        header={header}
        skeletonShape="cards"
        renderItem={({ item }) => renderTask(item)}
        {...getListProps()}
      />
    </Screen>
  );
}
