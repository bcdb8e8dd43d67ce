import { toIstDate } from '@dasti/domain/istDates';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import { getServiceIcon } from '../task/serviceIcons';
import AmountCard from './AmountCard';

/** `line` is an earning, or an adjustment when it has a `kind`. `title` replaces the service. */
export default function EarningLineCard({ line, title, onPress }) {
  const { t } = useTranslation('earnings');
  const { formatDate } = useFormatters();
  const { kind, payoutPaise, courtFeePaise, bankReference } = line;
  const isHeld = line.isHeld && line.state === 'pending';
  return (
    <AmountCard
      icon={kind ? 'swap-vertical-outline' : getServiceIcon(line.service)}
      title={kind ? t(`adjustment.${kind}`) : (title ?? t(`terms:service.${line.service}`))}
      subtitle={`${line.reference} · ${formatDate(toIstDate(line.createdAt))}`}
      amountPaise={line.amountPaise}
      state={isHeld ? 'held' : line.state}
      notes={[
        payoutPaise !== 0 && courtFeePaise !== 0 && t('includesCourtFee', { courtFeePaise }),
        isHeld && t('heldByDispute'),
        bankReference && t('bankReference', { bankReference }),
      ]}
      onPress={onPress}
    />
  );
}
