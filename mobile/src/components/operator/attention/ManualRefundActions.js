import { checkRefundTakeover } from '@dasti/domain/refunds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePerson } from '../../../hooks/operator/usePerson';
import { useSession } from '../../../hooks/account/useSession';
import Banner from '../../ui/Banner';
import Button from '../../ui/Button';
import Detail from '../../ui/Detail';
import CommandSheet from '../../ui/CommandSheet';
import ManualRefundSheet from './ManualRefundSheet';

function TakeOverButton({ refund }) {
  const { t } = useTranslation('operator');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        title={t('manualRefund.takeOver')}
        variant="ghost"
        compact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CommandSheet
          commandName="payments.takeOverRefund"
          input={{ refundId: refund.id }}
          title={t('manualRefund.takeOverTitle')}
          message={t('manualRefund.takeOverMessage', { amountPaise: refund.amountPaise })}
          confirmTitle={t('manualRefund.stopRetries')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TransferInstructions({ refund }) {
  const { t } = useTranslation('operator');
  const { user } = useSession();
  const advocate = usePerson(refund.advocateId).data;
  const [isOpen, setIsOpen] = useState(false);
  const message =
    refund.takenOverBy === user.id
      ? t('manualRefund.takenOver', { amountPaise: refund.amountPaise })
      : t('manualRefund.takenOverByOther');
  return (
    <>
      {advocate && <Detail label={advocate.fullName} value={advocate.email} />}
      <Banner tone="warning" message={message} />
      <Button title={t('manualRefund.record')} compact onPress={() => setIsOpen(true)} />
      {isOpen && <ManualRefundSheet refund={refund} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The next step in paying a stuck refund from the bank. Empty while the gateway may still pay it. */
export default function ManualRefundActions({ refund }) {
  if (refund.takenOverBy) return <TransferInstructions refund={refund} />;
  return checkRefundTakeover(refund) === null ? <TakeOverButton refund={refund} /> : null;
}
