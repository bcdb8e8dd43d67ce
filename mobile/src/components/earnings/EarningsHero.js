import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import HeroAmounts from '../runner/HeroAmounts';
import HeroCard from '../ui/HeroCard';

export default function EarningsHero({ summary }) {
  const { t } = useTranslation('earnings');
  const { formatMonth } = useFormatters();
  const amounts = [
    { label: t('state.pending'), amountPaise: summary.pendingPaise },
    { label: t('state.paid'), amountPaise: summary.paidPaise },
  ];
  return (
    <HeroCard
      label={t('earnedIn', { month: formatMonth(summary.month) })}
      title={formatRupees(summary.earnedPaise)}
      titleVariant="display"
      icon="wallet-outline"
    >
      <HeroAmounts amounts={amounts} />
    </HeroCard>
  );
}
