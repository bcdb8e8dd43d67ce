import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DocumentUploader from '../../components/files/DocumentUploader';
import DraftGuard from '../../components/wizard/DraftGuard';
import WizardStep from '../../components/wizard/WizardStep';
import { useRecordInterruptedTask } from '../../hooks/useTaskRestoration';

export default function DraftDocumentsScreen({ navigation }) {
  return (
    <DraftGuard>{(draft) => <DocumentsStep draft={draft} navigation={navigation} />}</DraftGuard>
  );
}

function DocumentsStep({ draft, navigation }) {
  const { t } = useTranslation('wizard');
  const [uploadStatus, setUploadStatus] = useState({ documentCount: 0, pendingCount: 0 });
  useRecordInterruptedTask(draft.id, 'DraftDocuments');

  function getDisabledReason() {
    if (uploadStatus.pendingCount > 0) return t('documents.uploading');
    return uploadStatus.documentCount === 0 ? t('documents.required') : null;
  }

  const next = {
    title: t('documents.next'),
    disabledReason: getDisabledReason(),
    onPress: () => navigation.navigate('FeeReview', { taskId: draft.id }),
  };
  return (
    <WizardStep title={t('documents.title')} next={next}>
      <DocumentUploader taskId={draft.id} onStatusChange={setUploadStatus} />
    </WizardStep>
  );
}
