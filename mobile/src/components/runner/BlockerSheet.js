import { BLOCKER_REASONS } from '@dasti/domain/blockerReasons';
import { reason as noteField } from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommand } from '../../hooks/server/useCommand';
import { useFileForm } from '../../hooks/forms/useFileForm';
import FileField from '../files/FileField';
import ChoicePills from '../ui/ChoicePills';
import ConfirmSheet from '../ui/ConfirmSheet';
import FormTextField from '../ui/FormTextField';
import { useFieldErrorText } from '../../hooks/text/useFieldErrorText';

const blockerSchema = z.object({
  reason: z.enum(BLOCKER_REASONS, 'choice_required'),
  note: makeOptional(noteField),
});
const DEFAULT_VALUES = { reason: null, note: '' };

export default function BlockerSheet({ task, visible, onClose }) {
  const { t } = useTranslation('runner');
  const { id: taskId, blockedAt } = task;
  const getFieldErrorText = useFieldErrorText();
  const reportBlocker = useCommand('tasks.reportBlocker');
  const form = useFileForm(blockerSchema, {
    storageKey: `slip/${taskId}`,
    defaultValues: DEFAULT_VALUES,
    isFileRequired: false,
  });
  const { control } = form;
  const reason = useController({ control, name: 'reason' });

  const sendReport = (values, slipUploadId) =>
    reportBlocker.run({ taskId, ...values, slipUploadId });

  const finishReport = useEffectEvent(() => {
    form.discardInput();
    reportBlocker.reset();
    onClose();
  });
  // Follows the task and not the command's reply, which can be lost.
  useEffect(() => {
    if (blockedAt) finishReport();
  }, [blockedAt]);

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('blocker.title')}
      confirmTitle={t('blocker.send')}
      command={reportBlocker}
      disabledReason={form.isUploading ? t('waitForUpload') : null}
      onConfirm={() => form.submitValues(sendReport)}
    >
      <ChoicePills
        label={t('blocker.reason')}
        options={BLOCKER_REASONS.map((value) => ({
          value,
          label: t(`terms:blockerReason.${value}`),
        }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={getFieldErrorText(reason.fieldState.error)}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('blocker.note')}
        maxCount={MAX_TEXT_LENGTHS.reason}
        multiline
        optional
      />
      <FileField label={t('blocker.slip')} storageKey={form.storageKey} optional />
    </ConfirmSheet>
  );
}
