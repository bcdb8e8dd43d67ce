import { MAX_DOCUMENT_COUNT } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/text/useErrorText';
import { useIsOnline } from '../../hooks/server/useIsOnline';
import FileSourceButtons from './FileSourceButtons';

/** Picks further documents for a `useDocumentUploads` result, or one replacement. */
export default function DocumentSourceButtons({ documentUploads, replacesDocumentId = null }) {
  const { t } = useTranslation('files');
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const isAddition = replacesDocumentId === null;

  function getDisabledReason() {
    if (!isOnline) return getErrorText('offline');
    const isFull = isAddition && documentUploads.remainingCount === 0;
    return isFull ? t('documents.limitReached', { maxCount: MAX_DOCUMENT_COUNT }) : null;
  }

  return (
    <FileSourceButtons
      picker={documentUploads.picker}
      pickOptions={{ multiple: isAddition, replacesDocumentId }}
      disabledReason={getDisabledReason()}
    />
  );
}
