import { isCurrentDocument } from '@dasti/domain/fileRules';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import LoadError from '../ui/LoadError';
import Skeleton from '../ui/Skeleton';
import Text from '../ui/Text';
import AttachedDocumentRow from './AttachedDocumentRow';
import UploadRow from './UploadRow';

/** Lists a `useDocumentUploads` result between `header` and `children`. */
export default function DocumentsCard({ documentUploads, header, lockNotice, onRemove, children }) {
  const { t } = useTranslation('files');
  const { documentList, uploads } = documentUploads;
  const { items: documents, status, error, refresh } = documentList;
  const totalPageCount = documents
    .filter(isCurrentDocument)
    .reduce((total, { pageCount }) => total + pageCount, 0);

  const summary = totalPageCount > 0 && (
    <Text variant="caption" color="textSecondary">
      {t('documents.totalPageCount', { total: totalPageCount })}
    </Text>
  );

  return (
    <Card title={t('documents.title')} action={summary}>
      {header}
      {status === 'loading' && <Skeleton shape="inline" />}
      {status === 'error' && (
        <LoadError error={error} onRetry={refresh} hasData={documents.length > 0} compact />
      )}
      {documents.map((document) => (
        <AttachedDocumentRow
          key={document.id}
          document={document}
          lockNotice={lockNotice}
          onRemove={onRemove}
        />
      ))}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {children}
    </Card>
  );
}
