import { toIstDate } from '@dasti/domain/istDates';
import { useTranslation } from 'react-i18next';

import AttentionGroup from '../../components/operator/attention/AttentionGroup';
import SweepBanner from '../../components/operator/attention/SweepBanner';
import Columns from '../../components/operator/Columns';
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
  return `${countItems(lists)}${lists.some((list) => list.hasMore) ? '+' : ''}`;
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
  const isAllClear = itemCount === 0 && failedLists.length === 0;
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
  const groups = Object.values(KINDS_BY_CATEGORY)
    .flat()
    .filter((kind) => listsByKind[kind].items.length > 0)
    .map((kind) => <AttentionGroup key={kind} kind={kind} list={listsByKind[kind]} />);
  const middleIndex = Math.ceil(groups.length / 2);

  if (isLoading)
    return (
      <Screen>
        <LoadingState shape="detail" />
      </Screen>
    );
  if (loadError && itemCount === 0) return <Screen>{loadError}</Screen>;
  if (sweepStatus.isStopped && itemCount === 0) return <Screen>{sweepBanner}</Screen>;
  return (
    <Screen cachedAt={listsByKind.unaccepted.cachedAt}>
      <HeroCard
        label={formatDate(toIstDate(now))}
        title={
          isAllClear
            ? t('attention.allClear')
            : t('attention.summary', { count: itemCount, countText: formatCount(lists) })
        }
      >
        <HeroStats stats={stats} />
      </HeroCard>
      {sweepBanner}
      {loadError}
      {itemCount > 0 && (
        <Columns left={groups.slice(0, middleIndex)} right={groups.slice(middleIndex)} />
      )}
      {isAllClear && (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('attention.emptyTitle')}
          message={t('attention.emptyMessage')}
        />
      )}
    </Screen>
  );
}
