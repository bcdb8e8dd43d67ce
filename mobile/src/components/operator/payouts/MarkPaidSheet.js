import { bankReference } from '@dasti/domain/fields/freeText';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../../hooks/forms/useCommandForm';
import FormTextField from '../../ui/FormTextField';
import FormSheet from '../../ui/FormSheet';
import Payee from './Payee';

const schema = z.object({ bankReference });

export default function MarkPaidSheet({ payout, onClose }) {
  const { t } = useTranslation('operator');
  const form = useCommandForm({
    commandName: 'payouts.markPayoutPaid',
    schema,
    defaultValues: { bankReference: '' },
    input: { payoutId: payout.id },
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('payouts.markPaid')}
      confirmTitle={t('payouts.markAmountPaid', { amountPaise: payout.amountPaise })}
      onClose={onClose}
    >
      <Payee payee={payout} amountPaise={payout.amountPaise} />
      <FormTextField
        control={form.control}
        name="bankReference"
        label={t('payouts.bankReference')}
        hint={t('payouts.bankReferenceHint')}
      />
    </FormSheet>
  );
}
