import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import ConfirmSheet from '../ui/ConfirmSheet';

export default function RemoveDocumentSheet({ document, onClose }) {
  const { t } = useTranslation('files');
  const command = useCommand('files.removeDocument');

  async function removeDocument() {
    const result = await command.run({ taskId: document.taskId, documentId: document.id });
    if (result) onClose();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('removal.title')}
      message={t('removal.message', { name: document.name })}
      confirmTitle={t('removal.confirm')}
      cancelTitle={t('removal.cancel')}
      command={command}
      onConfirm={removeDocument}
      onClose={onClose}
    />
  );
}
