import { isPaidManually } from '@dasti/domain/refunds';
import { useTranslation } from 'react-i18next';

import SheetButton from '../ui/SheetButton';
import ReasonSheet from './ReasonSheet';

/** Renders nothing unless `refund` is recorded as paid from the bank. */
export default function VoidManualRefundButton({ refund }) {
  const { t } = useTranslation('operator');
  if (!isPaidManually(refund)) return null;

  const { id: refundId, amountPaise, refundRef: bankReference } = refund;
  return (
    <SheetButton
      title={t('manualRefund.void')}
      variant="secondary"
      compact
      renderSheet={(closeSheet) => (
        <ReasonSheet
          commandName="payments.voidManualRefund"
          input={{ refundId, bankReference }}
          title={t('manualRefund.void')}
          message={t('manualRefund.voidMessage', { bankReference })}
          confirmTitle={t('manualRefund.confirmVoid', { amountPaise })}
          destructive
          onClose={closeSheet}
        />
      )}
    />
  );
}
