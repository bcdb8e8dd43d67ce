import { useTranslation } from 'react-i18next';

import { usePerson } from '../../../hooks/operator/usePerson';
import { useFormatters } from '../../../hooks/text/useFormatters';
import { useSession } from '../../../hooks/account/useSession';
import Banner from '../../ui/Banner';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Card from '../../ui/Card';
import Detail from '../../ui/Detail';
import Payee from './Payee';

export default function PayoutCard({ payout, onMarkPaid, onRelease }) {
  const { t } = useTranslation('operator');
  const { formatInstant } = useFormatters();
  const { user } = useSession();
  const operatorName = usePerson(payout.startedBy).data?.fullName ?? t('role.operator');
  const changedAt = payout.paidAt ?? payout.releasedAt ?? payout.createdAt;
  const isDisputed = payout.disputedTaskIds.length > 0;
  return (
    <Card role="group" aria-label={payout.runnerName}>
      <Payee payee={payout} amountPaise={payout.amountPaise} />
      <Detail label={t(`payouts.tab.${payout.state}`)} value={formatInstant(changedAt)} />
      <Detail label={t('payouts.bankReference')} value={payout.bankReference} />
      {payout.state === 'started' && (
        <>
          {payout.startedBy !== user.id && (
            <Banner tone="warning" message={t('payouts.startedByOther', { name: operatorName })} />
          )}
          {isDisputed && <Banner tone="danger" message={t('payouts.disputed')} />}
          <ButtonRow>
            <Button
              title={t('payouts.releaseToOwed')}
              variant={isDisputed ? 'primary' : 'secondary'}
              compact
              onPress={() => onRelease(payout)}
            />
            <Button
              title={t('payouts.markPaid')}
              variant={isDisputed ? 'secondary' : 'primary'}
              compact
              onPress={() => onMarkPaid(payout)}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
