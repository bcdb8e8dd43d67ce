import { useTranslation } from 'react-i18next';

import { discardDocumentUploads } from '../../hooks/files/useDocumentUploads';
import { useCommand } from '../../hooks/server/useCommand';
import { useLocalDrafts } from '../../hooks/advocate/useLocalDrafts';
import ConfirmSheet from '../ui/ConfirmSheet';
import { getDraftTitle } from '../wizard/draftValues';

export default function DiscardDraftSheet({ draft, onClose }) {
  const { t } = useTranslation('advocate');
  const discardDraft = useCommand('drafts.discardDraft');
  const { deleteLocalDraft } = useLocalDrafts();
  const isOnServer = draft.task !== null;

  async function handleConfirm() {
    if (isOnServer && !(await discardDraft.run({ taskId: draft.id }))) return;
    deleteLocalDraft(draft.id);
    onClose();
    await discardDocumentUploads(draft.id);
  }

  return (
    <ConfirmSheet
      visible
      title={t('drafts.discardTitle')}
      message={t('drafts.discardMessage', { title: getDraftTitle(t, draft.values) })}
      confirmTitle={t('drafts.discard')}
      cancelTitle={t('drafts.keep')}
      destructive
      command={isOnServer ? discardDraft : null}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
