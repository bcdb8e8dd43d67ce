import { MAX_FILE_MEGABYTES } from '@dasti/domain/fileRules';
import { MAX_DOCUMENT_COUNT } from '@dasti/domain/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentUploads } from '../../hooks/useDocumentUploads';
import Text from '../ui/Text';
import DocumentsCard from './DocumentsCard';
import DocumentSourceButtons from './DocumentSourceButtons';
import RemoveDocumentSheet from './RemoveDocumentSheet';

/** Adds and removes the documents of the draft `taskId`, which must exist on the server. */
export default function DocumentUploader({ taskId, onStatusChange }) {
  const { t } = useTranslation('files');
  const documentUploads = useDocumentUploads(taskId);
  const [documentToRemove, setDocumentToRemove] = useState(null);

  const { documentCount, pendingCount } = documentUploads;
  const reportStatus = useEffectEvent((status) => onStatusChange?.(status));
  useEffect(() => {
    reportStatus({ documentCount, pendingCount });
  }, [documentCount, pendingCount]);

  return (
    <DocumentsCard documentUploads={documentUploads} onRemove={setDocumentToRemove}>
      <DocumentSourceButtons documentUploads={documentUploads} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('documents.limits', { maxCount: MAX_DOCUMENT_COUNT, maxMegabytes: MAX_FILE_MEGABYTES })}
      </Text>
      {documentToRemove && (
        <RemoveDocumentSheet
          document={documentToRemove}
          onClose={() => setDocumentToRemove(null)}
        />
      )}
    </DocumentsCard>
  );
}
