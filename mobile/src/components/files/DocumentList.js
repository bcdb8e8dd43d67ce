import { checkFileAccess } from '@dasti/domain/fileAccess';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentUploads } from '../../hooks/files/useDocumentUploads';
import { useSession } from '../../hooks/account/useSession';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import Button from '../ui/Button';
import CorrectedDocumentForm from './CorrectedDocumentForm';
import DocumentLockText from './DocumentLockText';
import DocumentsCard from './DocumentsCard';

/** The documents of a paid task, for every role. Its advocate can also add corrected ones. */
export default function DocumentList({ task }) {
  const { t } = useTranslation('files');
  const { actor } = useSession();
  const { isAllowed, now } = useTaskActions(task);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const closeForm = () => setIsCorrecting(false);
  const documentUploads = useDocumentUploads(task.id, { onPick: closeForm });

  const canCorrect = isAllowed('addCorrectedDocument');
  const refusalCode = checkFileAccess('document', { task, actor, now });
  const lockNotice = refusalCode && <DocumentLockText task={task} refusalCode={refusalCode} />;

  return (
    <DocumentsCard documentUploads={documentUploads} header={lockNotice} lockNotice={lockNotice}>
      {canCorrect && isCorrecting && (
        <CorrectedDocumentForm documentUploads={documentUploads} onClose={closeForm} />
      )}
      {canCorrect && !isCorrecting && (
        <Button
          title={t('correction.open')}
          icon="add"
          variant="secondary"
          compact
          onPress={() => setIsCorrecting(true)}
        />
      )}
    </DocumentsCard>
  );
}
