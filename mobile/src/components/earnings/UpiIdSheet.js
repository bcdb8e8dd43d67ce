import { upiId } from '@dasti/domain/fields/upiId';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommand } from '../../hooks/useCommand';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import ConfirmSheet from '../ui/ConfirmSheet';
import FormTextField from '../ui/FormTextField';

const upiIdSchema = z.object({ upiId });

export default function UpiIdSheet({ currentUpiId, visible, onClose }) {
  const { t } = useTranslation('earnings');
  const setUpiId = useCommand('earnings.setUpiId');
  const { control, handleSubmit } = useSchemaForm(upiIdSchema, {
    values: { upiId: currentUpiId ?? '' },
  });

  const save = handleSubmit(async (values) => {
    if (await setUpiId.run(values)) onClose();
  });

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('upi.sheetTitle')}
      message={t('upi.sheetMessage')}
      confirmTitle={t('upi.save')}
      command={setUpiId}
      onConfirm={save}
    >
      <FormTextField
        control={control}
        name="upiId"
        label={t('upi.label')}
        hint={t('upi.example')}
        onSubmitEditing={save}
      />
    </ConfirmSheet>
  );
}
