import { bankReference } from '@dasti/domain/fields/freeText';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../hooks/forms/useCommandForm';
import FormSheet from '../ui/FormSheet';
import FormTextField from '../ui/FormTextField';

const schema = z.object({ bankReference });

/** Confirms a command that takes a typed `bankReference` beside `input`. Mount it to open it. */
export default function BankReferenceSheet({
  commandName,
  input,
  hint,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation('operator');
  const form = useCommandForm({
    commandName,
    schema,
    defaultValues: { bankReference: '' },
    input,
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} {...sheetProps}>
      {children}
      <FormTextField
        control={form.control}
        name="bankReference"
        label={t('payouts.bankReference')}
        hint={hint}
      />
    </FormSheet>
  );
}
