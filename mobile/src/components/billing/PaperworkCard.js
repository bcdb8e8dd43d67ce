import { useTranslation } from 'react-i18next';

import { buildTaskTaxDocumentsQuery } from '../../api/queries/advocate';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import Card from '../ui/Card';
import DownloadRow from './DownloadRow';
import TaxDocumentRow from './TaxDocumentRow';

export default function PaperworkCard({ task }) {
  const { t } = useTranslation('billing');
  const hasFilingRecord = useTaskActions(task).isAllowed('exportFilingRecord');
  const { items } = useLiveList(buildTaskTaxDocumentsQuery(task.advocateId, task.id), {
    persist: true,
  });
  if (!hasFilingRecord && items.length === 0) return null;

  const taxDocuments = [...items].sort((first, second) => first.issuedAt - second.issuedAt);
  return (
    <Card title={t('paperwork')}>
      {hasFilingRecord && (
        <DownloadRow
          commandName="paperwork.getFilingRecordLink"
          input={{ taskId: task.id }}
          icon="document-text-outline"
          tone="success"
          label={t('filingRecord.title')}
          description={t('filingRecord.description')}
        />
      )}
      {taxDocuments.map((taxDocument) => (
        <TaxDocumentRow key={taxDocument.id} taxDocument={taxDocument} />
      ))}
    </Card>
  );
}
