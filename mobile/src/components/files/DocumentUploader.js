import { MAX_FILE_MEGABYTES } from '@dasti/domain/fileRules';
import { MAX_DOCUMENT_COUNT } from '@dasti/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../ui/Text';
import DocumentsCard from './DocumentsCard';
import DocumentSourceButtons from './DocumentSourceButtons';
import RemoveDocumentSheet from './RemoveDocumentSheet';

/** Adds and removes the documents of a draft. `documentUploads` is its useDocumentUploads result. */
export default function DocumentUploader({ documentUploads }) {
  const { t } = useTranslation('files');
  const [documentToRemove, setDocumentToRemove] = useState(null);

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
