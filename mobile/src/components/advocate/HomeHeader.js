import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import VerificationBanner from '../account/VerificationBanner';
import SearchField from '../ui/SearchField';
import SegmentedTabs from '../ui/SegmentedTabs';
import TodayCard from './TodayCard';

const GROUP_NAMES = ['active', 'completed', 'cancelled'];

function HomeHeader({ searchText, isSearching, groupName, onChangeSearchText, onChangeGroup }) {
  const { t } = useTranslation('advocate');
  return (
    <>
      <VerificationBanner />
      {/* The matches need its space above the keyboard. */}
      {!isSearching && <TodayCard />}
      <SearchField
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      {!isSearching && (
        <SegmentedTabs
          label={t('home.groups')}
          options={GROUP_NAMES.map((value) => ({ value, label: t(`home.group.${value}.label`) }))}
          value={groupName}
          onChange={onChangeGroup}
        />
      )}
    </>
  );
}

// Home renders on each page that a scroll loads.
export default memo(HomeHeader);
