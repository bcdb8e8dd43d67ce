import { useTranslation } from 'react-i18next';
import CommandSheet from '../ui/CommandSheet';

export default function RemoveDocumentSheet({ document, onClose }) {
  const { t } = useTranslation('files');
  return (
    <CommandSheet
      commandName="files.removeDocument"
      input={{ taskId: document.taskId, documentId: document.id }}
      destructive
      title={t('removal.title')}
      message={t('removal.message', { name: document.name })}
      confirmTitle={t('removal.confirm')}
      cancelTitle={t('removal.cancel')}
      onClose={onClose}
    />
  );
}
