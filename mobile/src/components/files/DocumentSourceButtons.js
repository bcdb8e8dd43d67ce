import { MAX_DOCUMENT_COUNT } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../hooks/server/useOfflineReason';
import FileSourceButtons from './FileSourceButtons';

/** Picks further documents for a `useDocumentUploads` result, or one replacement. */
export default function DocumentSourceButtons({ documentUploads, replacesDocumentId = null }) {
  const { t } = useTranslation('files');
  const offlineReason = useOfflineReason();
  const isAddition = replacesDocumentId === null;
  const isFull = isAddition && documentUploads.remainingCount === 0;
  const limitReason = isFull ? t('documents.limitReached', { maxCount: MAX_DOCUMENT_COUNT }) : null;

  return (
    <FileSourceButtons
      picker={documentUploads.picker}
      pickOptions={{ multiple: isAddition, replacesDocumentId }}
      disabledReason={offlineReason ?? limitReason}
    />
  );
}
