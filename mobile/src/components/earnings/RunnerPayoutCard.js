import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import AmountCard from './AmountCard';

export default function RunnerPayoutCard({ payout }) {
  const { t } = useTranslation('earnings');
  const { formatInstant } = useFormatters();
  const { upiId, bankReference, state } = payout;
  return (
    <AmountCard
      icon="wallet-outline"
      title={t('payouts.item')}
      subtitle={formatInstant(payout.paidAt ?? payout.createdAt)}
      amountPaise={payout.amountPaise}
      state={state}
      notes={[
        state === 'released' ? t('payouts.released') : t('payouts.sentTo', { upiId }),
        bankReference && t('bankReference', { bankReference }),
      ]}
    />
  );
}
