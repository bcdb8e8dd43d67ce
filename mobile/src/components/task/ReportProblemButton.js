import { message } from '@dasti/domain/fields/freeText';
import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useSession } from '../../hooks/account/useSession';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import { useTaskDisputes } from '../../hooks/task/useTaskDisputes';
import FormSheet from '../ui/FormSheet';
import FormTextField from '../ui/FormTextField';
import SheetButton from '../ui/SheetButton';

const reportSchema = z.object({ text: message });

function ReportProblemSheet({ taskId, onClose }) {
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

export default function ReportProblemButton({ task }) {
  const { t } = useTranslation('task');
  const { actor } = useSession();
  const { isAllowed } = useTaskActions(task);
  const hasOwnOpenDispute = useTaskDisputes(task).some(
    ({ state, raisedBy }) => state === 'open' && raisedBy === actor.id,
  );
  if (!isAllowed('openDispute') || hasOwnOpenDispute) return null;

  return (
    <SheetButton
      title={t('disputes.report')}
      variant="ghost"
      icon="flag-outline"
      renderSheet={(closeSheet) => <ReportProblemSheet taskId={task.id} onClose={closeSheet} />}
    />
  );
}
