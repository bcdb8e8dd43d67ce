import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTaskActions } from '../../hooks/task/useTaskActions';
import Card from '../ui/Card';
import InfoRow from '../ui/InfoRow';

/** What is being paid for. While the draft can be edited, each row opens its wizard step. */
export default function DraftSummaryCard({ task, documentList }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const canEdit = useTaskActions(task).isAllowed('editDraft');
  const { items: documents, cachedAt } = documentList;
  const isCountKnown = cachedAt !== null;
  const pageCount = documents.reduce((sum, document) => sum + document.pageCount, 0);

  function createEditHandler(stepName) {
    return canEdit ? () => navigation.popTo(stepName, { taskId: task.id }) : undefined;
  }

  return (
    <Card title={t('summary.title')}>
      <InfoRow
        icon="briefcase-outline"
        label={task.isCaseNumberPending ? t('task:case.numberPending') : task.caseNumber}
        description={task.caseTitle}
        onPress={createEditHandler('DraftCase')}
      />
      <InfoRow
        icon="attach-outline"
        label={
          isCountKnown
            ? t('summary.documents', { count: documents.length })
            : t('files:documents.title')
        }
        description={isCountKnown && t('files:pageCount', { count: pageCount })}
        onPress={createEditHandler('DraftDocuments')}
      />
    </Card>
  );
}
