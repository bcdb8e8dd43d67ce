import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import DataState from '../ui/DataState';
import HeroCard from '../ui/HeroCard';
import HeroStats from '../ui/HeroStats';
import Skeleton from '../ui/Skeleton';

const HERO_HEIGHT = 166;

/** `query` is the `summary` of useEarnings. */
export default function EarningsHero({ query }) {
  const { t } = useTranslation('earnings');
  const { formatMonth } = useFormatters();
  if (query.status === 'loading') return <Skeleton shape="hero" height={HERO_HEIGHT} />;

  return (
    <DataState query={query} compact>
      {({ month, earnedPaise, pendingPaise, paidPaise }) => (
        <HeroCard
          label={t('earnedIn', { month: formatMonth(month) })}
          title={formatRupees(earnedPaise)}
          titleVariant="display"
          icon="wallet-outline"
        >
          <HeroStats
            stats={[
              { label: t('state.pending'), value: formatRupees(pendingPaise) },
              { label: t('state.paid'), value: formatRupees(paidPaise) },
            ]}
          />
        </HeroCard>
      )}
    </DataState>
  );
}
