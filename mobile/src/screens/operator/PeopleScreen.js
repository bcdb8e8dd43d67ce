import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PEOPLE_QUERIES } from '../../api/queries/operator';
import PersonRow from '../../components/operator/people/PersonRow';
import Card from '../../components/ui/Card';
import DataList from '../../components/ui/DataList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useCommandQuery } from '../../hooks/server/useCommandQuery';
import { useDebouncedValue } from '../../hooks/forms/useDebouncedValue';
import { useLiveList } from '../../hooks/server/useLiveList';

function renderPerson({ item }) {
  return (
    <Card>
      <PersonRow person={item} />
    </Card>
  );
}

export default function PeopleScreen() {
  const { t } = useTranslation('operator');
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState('newest');
  const query = useDebouncedValue(searchText).trim();
  const search = useCommandQuery('people.findPeople', useIsFocused() && query ? { query } : null);
  const people = useLiveList(PEOPLE_QUERIES[tab]);
  const searchResults = { ...search, items: search.data?.people ?? [], refresh: search.retry };
  const tabs = Object.keys(PEOPLE_QUERIES).map((value) => ({
    value,
    label: t(`people.tab.${value}`),
  }));

  return (
    <Screen scroll={false} cachedAt={people.cachedAt}>
      <SearchField
        label={t('people.search')}
        placeholder={t('people.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <DataList
        list={query ? searchResults : people}
        header={
          !query && (
            <SegmentedTabs
              label={t('sections.people')}
              options={tabs}
              value={tab}
              onChange={setTab}
            />
          )
        }
        renderItem={renderPerson}
        empty={{
          icon: 'people-outline',
          title: t(`people.emptyTitle.${query ? 'search' : tab}`),
          message: t('people.emptyMessage'),
        }}
      />
    </Screen>
  );
}
