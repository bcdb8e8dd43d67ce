import { quoteFees } from '@dasti/domain/fees';
import { wholeRupees } from '@dasti/domain/fields/wholeRupees';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../../hooks/forms/useCommandForm';
import FormTextField from '../../ui/FormTextField';
import SwitchRow from '../../ui/SwitchRow';
import { formatRupeesInput } from '../formatRupeesInput';
import FormSheet from '../../ui/FormSheet';

const schema = z.object({
  baseFeePaise: wholeRupees,
  runnerPayoutPaise: wholeRupees,
  active: z.boolean(),
});

export default function ServiceFeeSheet({ code, serviceType, onClose }) {
  const { t } = useTranslation('operator');
  // Fixed when the sheet opens, as the form's values are.
  const [version] = useState(serviceType?.version ?? 0);
  const form = useCommandForm({
    commandName: 'fees.setServiceFee',
    schema,
    defaultValues: {
      baseFeePaise: formatRupeesInput(serviceType?.baseFeePaise),
      runnerPayoutPaise: formatRupeesInput(serviceType?.runnerPayoutPaise),
      active: serviceType?.active ?? true,
    },
    input: { code, version },
    onSuccess: onClose,
  });
  const { control } = form;
  const { field: activeField } = useController({ control, name: 'active' });
  const baseFeePaise = wholeRupees.safeParse(useWatch({ control, name: 'baseFeePaise' })).data;
  const baseFeeHint = baseFeePaise
    ? t('fees.advocatePays', {
        amountPaise: quoteFees({ baseFeePaise, courtFeePaise: 0 }).totalPaise,
      })
    : t('fees.baseFeeHint');

  return (
    <FormSheet
      form={form}
      title={t(`terms:service.${code}`)}
      message={t('fees.changeNote')}
      confirmTitle={t('save')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="baseFeePaise"
        preset="wholeRupees"
        label={t('fees.baseFee')}
        hint={baseFeeHint}
      />
      <FormTextField
        control={control}
        name="runnerPayoutPaise"
        preset="wholeRupees"
        label={t('fees.runnerPayout')}
      />
      <SwitchRow
        label={t('fees.active')}
        value={activeField.value}
        onChange={activeField.onChange}
      />
    </FormSheet>
  );
}
