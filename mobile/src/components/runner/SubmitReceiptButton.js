import { useTranslation } from 'react-i18next';

import { useTaskCommand } from '../../hooks/task/useTaskCommand';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

/** `form` is the useReceiptForm result. */
export default function SubmitReceiptButton({ task, form, action, onInvalid }) {
  const { t } = useTranslation('runner');
  const command = useTaskCommand('tasks.submitReceipt', task);
  const sendReceipt = (values, uploadId) => command.run({ ...values, uploadId });
  return (
    <>
      <ErrorBanner message={form.hasFileError ? t('receipt.missing') : command.errorText} />
      <Button
        title={t(`steps.${action}`)}
        icon="receipt"
        loading={command.isPending}
        disabledReason={command.disabledReason ?? (form.isUploading ? t('waitForUpload') : null)}
        onPress={() => form.submitValues(sendReceipt, onInvalid)}
      />
    </>
  );
}
