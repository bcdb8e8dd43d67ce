import { isCurrentDocument } from '@dasti/domain/fileRules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import ChoicePills from '../ui/ChoicePills';
import Divider from '../ui/Divider';
import DocumentSourceButtons from './DocumentSourceButtons';

export default function CorrectedDocumentForm({ documentUploads, onClose }) {
  const { t } = useTranslation('files');
  // Undefined until the advocate chooses. Null is the choice to replace nothing.
  const [replacesDocumentId, setReplacesDocumentId] = useState(undefined);

  // The position tells two files of one name apart.
  const documentOptions = documentUploads.documentList.items
    .filter(isCurrentDocument)
    .map(({ id, name }, index) => ({ value: id, label: `${index + 1}. ${name}` }));

  return (
    <>
      <Divider />
      <ChoicePills
        label={t('correction.question')}
        hint={t('correction.hint')}
        options={[...documentOptions, { value: null, label: t('correction.none'), icon: 'add' }]}
        value={replacesDocumentId}
        onChange={setReplacesDocumentId}
      />
      {replacesDocumentId !== undefined && (
        <DocumentSourceButtons
          documentUploads={documentUploads}
          replacesDocumentId={replacesDocumentId}
        />
      )}
      <Button title={t('correction.close')} variant="ghost" compact onPress={onClose} />
    </>
  );
}
