import { toIstDate } from '@dasti/domain/istDates';
import { useTranslation } from 'react-i18next';

import AttentionGroup from '../../components/operator/attention/AttentionGroup';
import SweepBanner from '../../components/operator/attention/SweepBanner';
import Columns from '../../components/operator/Columns';
import { formatPagedCount } from '../../components/ui/formatPagedCount';
import HeroStats from '../../components/ui/HeroStats';
import EmptyState from '../../components/ui/EmptyState';
import HeroCard from '../../components/ui/HeroCard';
import LoadError from '../../components/ui/LoadError';
import LoadingState from '../../components/ui/LoadingState';
import Screen from '../../components/ui/Screen';
import { useAttentionLists } from '../../hooks/operator/useAttentionLists';
import { useSweepStatus } from '../../hooks/operator/useSweepStatus';
import { useFormatters } from '../../hooks/text/useFormatters';
import { useServerNow } from '../../hooks/time/useServerNow';

const KINDS_BY_CATEGORY = {
  tasks: [
    'unaccepted',
    'notAtCourt',
    'blocked',
    'overdue',
    'disputes',
    'suspended',
    'voidedReceipts',
  ],
  money: ['payments', 'refunds', 'claims'],
  people: ['verifications', 'deletions'],
};

function countItems(lists) {
  return lists.reduce((count, list) => count + list.items.length, 0);
}

function formatCount(lists) {
  return formatPagedCount({
    count: countItems(lists),
    hasMore: lists.some((list) => list.hasMore),
  });
}

export default function NeedsAttentionScreen() {
  const { t } = useTranslation('operator');
  const { formatDate } = useFormatters();
  const now = useServerNow();
  const listsByKind = useAttentionLists(now);
  const sweepStatus = useSweepStatus(now);
  const lists = Object.values(listsByKind);
  const itemCount = countItems(lists);
  const isLoading = lists.some((list) => list.status === 'loading');
  const failedLists = lists.filter((list) => list.error);
  const loadError = failedLists.length > 0 && (
    <LoadError
      hasData={itemCount > 0}
      error={failedLists[0].error}
      onRetry={() => failedLists.forEach((list) => list.refresh())}
    />
  );
  const sweepBanner = <SweepBanner {...sweepStatus} />;

  const stats = Object.entries(KINDS_BY_CATEGORY).map(([category, kinds]) => ({
    label: t(`attention.category.${category}`),
    value: formatCount(kinds.map((kind) => listsByKind[kind])),
  }));
  const renderGroup = (kind) => <AttentionGroup key={kind} kind={kind} list={listsByKind[kind]} />;
  const hero = (
    <HeroCard
      label={formatDate(toIstDate(now))}
      title={
        itemCount === 0
          ? t('attention.allClear')
          : t('attention.summary', { count: itemCount, countText: formatCount(lists) })
      }
    >
      <HeroStats stats={stats} />
    </HeroCard>
  );

  function renderContent() {
    if (isLoading) return <LoadingState shape="detail" />;
    if (itemCount > 0) {
      const { tasks, money, people } = KINDS_BY_CATEGORY;
      // A group keeps its column, because moving would remount it and close its open sheet.
      return (
        <>
          {sweepBanner}
          {loadError}
          <Columns
            left={
              <>
                {hero}
                {tasks.map(renderGroup)}
              </>
            }
            right={[...money, ...people].map(renderGroup)}
          />
        </>
      );
    }
    if (loadError) return loadError;
    if (sweepStatus.isStopped) return sweepBanner;
    return (
      <>
        {hero}
        {sweepBanner}
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('attention.emptyTitle')}
          message={t('attention.emptyMessage')}
        />
      </>
    );
  }

  return <Screen cachedAt={listsByKind.unaccepted.cachedAt}>{renderContent()}</Screen>;
}
