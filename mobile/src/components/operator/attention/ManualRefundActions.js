import { checkRefundTakeover } from '@dasti/domain/refunds';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../hooks/account/useSession';
import { usePerson } from '../../../hooks/operator/usePerson';
import Banner from '../../ui/Banner';
import CommandSheet from '../../ui/CommandSheet';
import Detail from '../../ui/Detail';
import SheetButton from '../../ui/SheetButton';
import BankReferenceSheet from '../BankReferenceSheet';
import ReasonSheet from '../ReasonSheet';

function TakeOverButton({ refund: { id: refundId, amountPaise } }) {
  const { t } = useTranslation('operator');
  return (
    <SheetButton
      title={t('manualRefund.takeOver')}
      variant="ghost"
      compact
      renderSheet={(closeSheet) => (
        <CommandSheet
          commandName="payments.takeOverRefund"
          input={{ refundId }}
          title={t('manualRefund.takeOverTitle')}
          message={t('manualRefund.takeOverMessage', { amountPaise })}
          confirmTitle={t('manualRefund.stopRetries')}
          onClose={closeSheet}
        />
      )}
    />
  );
}

function RecordTransferButton({ refund: { id: refundId, reference, amountPaise } }) {
  const { t } = useTranslation('operator');
  return (
    <SheetButton
      title={t('manualRefund.record')}
      compact
      renderSheet={(closeSheet) => (
        <BankReferenceSheet
          commandName="payments.recordManualRefund"
          input={{ refundId }}
          title={t('manualRefund.record')}
          message={t('manualRefund.recordMessage', { reference })}
          hint={t('manualRefund.bankReferenceHint')}
          confirmTitle={t('manualRefund.confirm', { amountPaise })}
          onClose={closeSheet}
        />
      )}
    />
  );
}

function ReleaseButton({ refund: { id: refundId, amountPaise } }) {
  const { t } = useTranslation('operator');
  return (
    <SheetButton
      title={t('manualRefund.release')}
      variant="ghost"
      compact
      renderSheet={(closeSheet) => (
        <ReasonSheet
          commandName="payments.releaseRefund"
          input={{ refundId }}
          title={t('manualRefund.release')}
          message={t('manualRefund.releaseMessage', { amountPaise })}
          confirmTitle={t('manualRefund.resumeRetries')}
          destructive
          onClose={closeSheet}
        />
      )}
    />
  );
}

function TransferInstructions({ refund }) {
  const { t } = useTranslation('operator');
  const { user } = useSession();
  const advocate = usePerson(refund.advocateId).data;
  const operatorName = usePerson(refund.takenOverBy).data?.fullName ?? t('role.operator');
  const message =
    refund.takenOverBy === user.id
      ? t('manualRefund.takenOver', { amountPaise: refund.amountPaise })
      : t('manualRefund.takenOverByOther', { name: operatorName });
  return (
    <>
      {advocate && <Detail label={advocate.fullName} value={advocate.email} />}
      <Banner tone="warning" message={message} />
      <RecordTransferButton refund={refund} />
      <ReleaseButton refund={refund} />
    </>
  );
}

/** The next step in paying a stuck refund from the bank. Empty while the gateway may still pay it. */
export default function ManualRefundActions({ refund }) {
  if (refund.takenOverBy) return <TransferInstructions refund={refund} />;
  return checkRefundTakeover(refund) === null ? <TakeOverButton refund={refund} /> : null;
}
