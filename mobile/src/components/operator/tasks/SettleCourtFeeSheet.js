import { reason } from '@dasti/domain/fields/freeText';
import { rupees } from '@dasti/domain/fields/rupees';
import { planSettlement } from '@dasti/domain/settlement';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../../hooks/forms/useCommandForm';
import { useTaskPayment } from '../../../hooks/operator/useTaskPayment';
import FormTextField from '../../ui/FormTextField';
import { formatRupeesInput } from '../formatRupeesInput';
import FormSheet from '../../ui/FormSheet';
import ReasonField from '../ReasonField';
import SettlementPreview from './SettlementPreview';

const schema = z.object({ approvedPaise: rupees, reason });

export default function SettleCourtFeeSheet({ task, claim, onClose }) {
  const { t } = useTranslation('operator');
  const payment = useTaskPayment(task).data;
  const form = useCommandForm({
    commandName: 'oversight.settleCourtFee',
    schema,
    defaultValues: { approvedPaise: formatRupeesInput(claim.amountPaise), reason: '' },
    input: { taskId: task.id },
    onSuccess: onClose,
  });
  const amount = rupees.safeParse(useWatch({ control: form.control, name: 'approvedPaise' }));

  return (
    <FormSheet
      form={form}
      title={t('claim.settle')}
      confirmTitle={
        amount.success ? t('claim.settleAt', { amountPaise: amount.data }) : t('claim.settle')
      }
      disabledReason={!payment && t('settlement.loading')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="approvedPaise"
        preset="rupees"
        label={t('claim.amountLabel')}
        hint={t('claim.amountHint')}
      />
      {payment && amount.success && (
        <SettlementPreview
          task={task}
          plan={planSettlement({
            action: 'settleCourtFee',
            task,
            payment,
            approvedPaise: amount.data,
          })}
        />
      )}
      <ReasonField control={form.control} hint={t('claim.reasonHint')} />
    </FormSheet>
  );
}
