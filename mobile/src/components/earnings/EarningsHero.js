import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import HeroAmounts from '../runner/HeroAmounts';
import DataState from '../ui/DataState';
import HeroCard from '../ui/HeroCard';
import Skeleton from '../ui/Skeleton';

const HERO_HEIGHT = 166;

/** `query` is the useEarningsSummary result. */
export default function EarningsHero({ query }) {
  const { t } = useTranslation('earnings');
  const { formatMonth } = useFormatters();
  if (query.status === 'loading') return <Skeleton count={1} height={HERO_HEIGHT} />;

  return (
    <DataState query={query}>
      {({ month, earnedPaise, pendingPaise, paidPaise }) => (
        <HeroCard
          label={t('earnedIn', { month: formatMonth(month) })}
          title={formatRupees(earnedPaise)}
          titleVariant="display"
          icon="wallet-outline"
        >
          <HeroAmounts
            amounts={[
              { label: t('state.pending'), amountPaise: pendingPaise },
              { label: t('state.paid'), amountPaise: paidPaise },
            ]}
          />
        </HeroCard>
      )}
    </DataState>
  );
}
