import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildFilteredTasksQuery } from '../../api/queries/operator';
import { parseTaskSearch } from '../../components/operator/tasks/parseTaskSearch';
import TaskFilters from '../../components/operator/tasks/TaskFilters';
import TaskCard from '../../components/task/TaskCard';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { useDebouncedValue } from '../../hooks/forms/useDebouncedValue';
import { useLiveList } from '../../hooks/server/useLiveList';

const NO_FILTERS = { status: null, court: null, filingDate: null };

export default function TaskOversightScreen({ navigation }) {
  const { t } = useTranslation('operator');
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = parseTaskSearch(useDebouncedValue(searchText));
  const isNarrowed = Boolean(search) || Object.values(filters).some(Boolean);
  const tasks = useLiveList(search?.query ?? buildFilteredTasksQuery(filters), {
    persist: !isNarrowed,
    keepAlive: !isNarrowed,
  });
  const openTask = (task) => navigation.navigate('TaskDetail', { taskId: task.id });

  return (
    <Screen scroll={false} cachedAt={tasks.cachedAt}>
      <SearchField
        label={t('oversight.search')}
        placeholder={t('oversight.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <DataList
        list={tasks}
        skeletonShape="cards"
        items={search ? tasks.items.filter(search.isMatch) : tasks.items}
        header={!search && <TaskFilters filters={filters} onChange={setFilters} />}
        renderItem={({ item }) => <TaskCard task={item} onPress={openTask} />}
        empty={{
          icon: 'search-outline',
          title: t('oversight.emptyTitle'),
          message: t(search ? 'oversight.emptySearch' : 'oversight.emptyFilter'),
        }}
      />
    </Screen>
  );
}
