import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import VerificationBanner from '../../components/account/VerificationBanner';
import FeedCard from '../../components/runner/FeedCard';
import FeedFilterSheet from '../../components/runner/FeedFilterSheet';
import FeedHeader from '../../components/runner/FeedHeader';
import DataList from '../../components/ui/DataList';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import { NO_FEED_FILTER, useFeed } from '../../hooks/runner/useFeed';
import { useSession } from '../../hooks/account/useSession';
import { useStableRows } from '../../hooks/runner/useStableRows';
import { useToday } from '../../hooks/time/useToday';

/** Drops a date that has passed and a court that the runner has left since choosing them. */
function getValidFilter({ court, date }, { courts, today }) {
  return {
    court: courts.includes(court) ? court : null,
    date: date !== null && date >= today ? date : null,
  };
}

export default function FeedScreen({ navigation }) {
  const { t } = useTranslation('runner');
  const { courts } = useSession().actor;
  const today = useToday();
  const [chosenFilter, setChosenFilter] = useState(NO_FEED_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filter = getValidFilter(chosenFilter, { courts, today });
  const feed = useFeed(filter);
  const { rows, listProps, unfreezeRows } = useStableRows(feed.items);

  const openTask = useCallback(
    ({ id }) => navigation.navigate('TaskDetail', { taskId: id }),
    [navigation],
  );

  function changeFilter(nextFilter) {
    unfreezeRows();
    setChosenFilter(nextFilter);
  }

  // A runner has no courts until they submit the verification form.
  if (courts.length === 0) {
    return (
      <Screen>
        <VerificationBanner />
        <EmptyState
          icon="business-outline"
          title={t('feed.noCourtsTitle')}
          message={t('feed.noCourtsMessage')}
        />
      </Screen>
    );
  }

  const filterProps = { filter, today, onChangeFilter: changeFilter };
  const empty =
    filter.court || filter.date
      ? {
          icon: 'options-outline',
          title: t('feed.noMatchTitle'),
          action: { title: t('filter.clear'), onPress: () => changeFilter(NO_FEED_FILTER) },
        }
      : { icon: 'file-tray-outline', title: t('feed.emptyTitle'), message: t('feed.emptyMessage') };

  return (
    <Screen scroll={false} cachedAt={feed.cachedAt}>
      <DataList
        list={feed}
        items={rows}
        renderItem={({ item }) => <FeedCard task={item} today={today} onPress={openTask} />}
        header={
          <>
            <VerificationBanner />
            <FeedHeader feed={feed} onOpenFilter={() => setIsFilterOpen(true)} {...filterProps} />
          </>
        }
        empty={empty}
        {...listProps}
      />
      <FeedFilterSheet
        visible={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        {...filterProps}
      />
    </Screen>
  );
}
