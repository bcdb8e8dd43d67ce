import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import { useCommand } from '../../hooks/server/useCommand';
import { useCourtDays } from '../../hooks/advocate/useCourtDays';
import CheckboxRow from '../ui/CheckboxRow';
import ConfirmSheet from '../ui/ConfirmSheet';
import FilingDateField from '../wizard/FilingDateField';

export default function PostAgainSheet({ task, onClose }) {
  const { t } = useTranslation('advocate');
  const navigation = useNavigation();
  const copyTask = useCommand('drafts.copyTask');
  const courtDays = useCourtDays(task.court);
  // One ID serves every attempt, so a retry after a lost reply creates no second draft.
  const [taskId] = useState(() => uuid.v4());
  const [chosenDate, setChosenDate] = useState(null);
  const [withDocuments, setWithDocuments] = useState(true);
  const filingDate = chosenDate ?? courtDays.findOpenDate(courtDays.today);

  async function handleConfirm() {
    const result = await copyTask.run({ sourceTaskId: task.id, taskId, filingDate, withDocuments });
    if (!result) return;
    onClose();
    navigation.navigate(withDocuments ? 'FeeReview' : 'DraftDocuments', { taskId });
  }

  return (
    <ConfirmSheet
      visible
      title={t('postAgain.title')}
      message={t('postAgain.message')}
      confirmTitle={t('postAgain.confirm')}
      command={copyTask}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <FilingDateField courtDays={courtDays} value={filingDate} onChange={setChosenDate} />
      <CheckboxRow
        label={t('postAgain.withDocuments')}
        value={withDocuments}
        onChange={setWithDocuments}
      />
    </ConfirmSheet>
  );
}
