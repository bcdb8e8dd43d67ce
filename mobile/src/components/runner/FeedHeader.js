import { addDaysToDate } from '@dasti/domain/istDates';
import { useTranslation } from 'react-i18next';

import { useDayLabel } from '../../hooks/runner/useDayLabel';
import { useSession } from '../../hooks/account/useSession';
import HeroCard from '../ui/HeroCard';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import SegmentedTabs from '../ui/SegmentedTabs';
import Stack from '../ui/Stack';

function getTitleKey({ items, hasMore }) {
  if (items.length === 0) return 'feed.heroTitle';
  return hasMore ? 'feed.minimumCount' : 'feed.count';
}

export default function FeedHeader({ feed, filter, today, onChangeFilter, onOpenFilter }) {
  const { t } = useTranslation('runner');
  const getDayLabel = useDayLabel(today);
  const { actor } = useSession();
  const courts = filter.court ? [filter.court] : actor.courts;
  const dateOptions = [
    { value: null, label: t('feed.anyDate') },
    ...[today, addDaysToDate(today, 1)].map((date) => ({ value: date, label: getDayLabel(date) })),
  ];
  const isOtherDate = !dateOptions.some(({ value }) => value === filter.date);

  return (
    <HeroCard
      label={courts.map((court) => t(`terms:court.${court}`)).join(' · ')}
      title={t(getTitleKey(feed), { count: feed.items.length })}
      subtitle={isOtherDate ? getDayLabel(filter.date) : null}
    >
      <Row gap="sm">
        <Stack fill>
          <SegmentedTabs
            label={t('filter.date')}
            options={dateOptions}
            value={filter.date}
            onChange={(date) => onChangeFilter({ ...filter, date })}
            onDark
          />
        </Stack>
        <IconButton
          icon="options-outline"
          label={t('filter.title')}
          onPress={onOpenFilter}
          onDark
        />
      </Row>
    </HeroCard>
  );
}
