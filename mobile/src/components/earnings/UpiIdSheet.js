import { upiId } from '@dasti/domain/fields/upiId';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../hooks/forms/useCommandForm';
import FormSheet from '../ui/FormSheet';
import FormTextField from '../ui/FormTextField';

const upiIdSchema = z.object({ upiId });

export default function UpiIdSheet({ currentUpiId, onClose }) {
  const { t } = useTranslation('earnings');
  const form = useCommandForm({
    commandName: 'earnings.setUpiId',
    schema: upiIdSchema,
    defaultValues: { upiId: currentUpiId ?? '' },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={t('upi.sheetTitle')}
      message={t('upi.sheetMessage')}
      confirmTitle={t('upi.save')}
    >
      <FormTextField
        control={form.control}
        name="upiId"
        label={t('upi.label')}
        hint={t('upi.example')}
        onSubmitEditing={form.submitValues}
      />
    </FormSheet>
  );
}
