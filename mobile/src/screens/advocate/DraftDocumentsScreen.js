import { useTranslation } from 'react-i18next';

import DocumentUploader from '../../components/files/DocumentUploader';
import DraftGuard from '../../components/wizard/DraftGuard';
import WizardStep from '../../components/wizard/WizardStep';
import { useDocumentUploads } from '../../hooks/files/useDocumentUploads';

export default function DraftDocumentsScreen({ navigation }) {
  return (
    <DraftGuard skeletonShape="cards">
      {(draft) => <DocumentsStep draft={draft} navigation={navigation} />}
    </DraftGuard>
  );
}

function DocumentsStep({ draft, navigation }) {
  const { t } = useTranslation('wizard');
  const documentUploads = useDocumentUploads(draft.id);

  function getDisabledReason() {
    if (documentUploads.pendingCount > 0) return t('documents.uploading');
    return documentUploads.documentCount === 0 ? t('documents.required') : null;
  }

  const next = {
    title: t('documents.next'),
    disabledReason: getDisabledReason(),
    onPress: () => navigation.navigate('FeeReview', { taskId: draft.id }),
  };
  return (
    <WizardStep title={t('documents.title')} summary={draft.values.caseTitle} next={next}>
      <DocumentUploader documentUploads={documentUploads} />
    </WizardStep>
  );
}
