import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildPayoutsQuery } from '../../../api/queries/operator';
import { useLiveList } from '../../../hooks/server/useLiveList';
import { useSession } from '../../../hooks/account/useSession';
import FileButton from '../../files/FileButton';
import DataList from '../../ui/DataList';
import BankReferenceSheet from '../BankReferenceSheet';
import ReasonSheet from '../ReasonSheet';
import Payee from './Payee';
import PayoutCard from './PayoutCard';

export default function PayoutList({ state, empty }) {
  const { t } = useTranslation('operator');
  const { user } = useSession();
  const payouts = useLiveList(buildPayoutsQuery(state));
  const [payoutToMarkPaid, setPayoutToMarkPaid] = useState(null);
  const [payoutToRelease, setPayoutToRelease] = useState(null);

  // Each operator exports only their own payouts, so two bank files never hold the same one.
  const payoutIds = payouts.items
    .filter((payout) => payout.startedBy === user.id && payout.disputedTaskIds.length === 0)
    .map((payout) => payout.id)
    .slice(0, MAX_PAGE_SIZE);
  const exportButton = state === 'started' && payoutIds.length > 0 && (
    <FileButton
      icon="download-outline"
      commandName="payouts.getPayoutCsvLink"
      input={{ payoutIds }}
      title={t('payouts.export', { count: payoutIds.length })}
    />
  );

  return (
    <>
      <DataList
        list={payouts}
        skeletonShape="cards"
        header={exportButton}
        empty={empty}
        renderItem={({ item }) => (
          <PayoutCard
            payout={item}
            onMarkPaid={setPayoutToMarkPaid}
            onRelease={setPayoutToRelease}
          />
        )}
      />
      {payoutToMarkPaid && (
        <BankReferenceSheet
          commandName="payouts.markPayoutPaid"
          input={{ payoutId: payoutToMarkPaid.id }}
          title={t('payouts.markPaid')}
          hint={t('payouts.bankReferenceHint')}
          confirmTitle={t('payouts.markAmountPaid', { amountPaise: payoutToMarkPaid.amountPaise })}
          onClose={() => setPayoutToMarkPaid(null)}
        >
          <Payee payee={payoutToMarkPaid} amountPaise={payoutToMarkPaid.amountPaise} />
        </BankReferenceSheet>
      )}
      {payoutToRelease && (
        <ReasonSheet
          commandName="payouts.releasePayout"
          input={{ payoutId: payoutToRelease.id }}
          title={t('payouts.releaseTitle')}
          message={t('payouts.releaseMessage', {
            amountPaise: payoutToRelease.amountPaise,
            name: payoutToRelease.runnerName,
          })}
          confirmTitle={t('payouts.release')}
          destructive
          onClose={() => setPayoutToRelease(null)}
        />
      )}
    </>
  );
}
