import { message } from '@dasti/domain/fields/freeText';
import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../hooks/forms/useCommandForm';
import FormSheet from '../ui/FormSheet';
import FormTextField from '../ui/FormTextField';

const reportSchema = z.object({ text: message });

export default function ReportProblemSheet({ taskId, onClose }) {
  const { t } = useTranslation('task');
  const form = useCommandForm({
    commandName: 'disputes.openDispute',
    schema: reportSchema,
    defaultValues: { text: '' },
    input: { taskId },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('disputes.report')}
      message={t('disputes.reportMessage')}
      confirmTitle={t('disputes.send')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('disputes.textLabel')}
        maxCount={MAX_TEXT_LENGTHS.message}
        multiline
      />
    </FormSheet>
  );
}
