import { message } from '@dasti/domain/fields/freeText';
import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommand } from '../../hooks/useCommand';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';
import FormTextField from '../ui/FormTextField';

const reportSchema = z.object({ text: message });

export default function ReportProblemButton({ taskId }) {
  const { t } = useTranslation('task');
  const [isOpen, setIsOpen] = useState(false);
  const openDispute = useCommand('disputes.openDispute');
  const { control, handleSubmit, reset } = useSchemaForm(reportSchema, {
    defaultValues: { text: '' },
  });

  async function sendReport({ text }) {
    if (!(await openDispute.run({ taskId, text }))) return;
    reset();
    setIsOpen(false);
  }

  return (
    <>
      <Button
        title={t('disputes.report')}
        variant="ghost"
        icon="flag-outline"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('disputes.report')}
        message={t('disputes.reportMessage')}
        confirmTitle={t('disputes.send')}
        command={openDispute}
        onConfirm={handleSubmit(sendReport)}
      >
        <FormTextField
          control={control}
          name="text"
          label={t('disputes.textLabel')}
          maxCount={MAX_TEXT_LENGTHS.message}
          multiline
        />
      </ConfirmSheet>
    </>
  );
}
