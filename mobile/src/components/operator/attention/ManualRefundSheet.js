import { bankReference } from '@dasti/domain/fields/freeText';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../../hooks/forms/useCommandForm';
import FormTextField from '../../ui/FormTextField';
import FormSheet from '../../ui/FormSheet';

const schema = z.object({ bankReference });

export default function ManualRefundSheet({ refund, onClose }) {
  const { t } = useTranslation('operator');
  const form = useCommandForm({
    commandName: 'payments.recordManualRefund',
    schema,
    defaultValues: { bankReference: '' },
    input: { refundId: refund.id },
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('manualRefund.record')}
      confirmTitle={t('manualRefund.confirm', { amountPaise: refund.amountPaise })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="bankReference"
        label={t('payouts.bankReference')}
        hint={t('manualRefund.bankReferenceHint')}
      />
    </FormSheet>
  );
}
