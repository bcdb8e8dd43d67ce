import { useTranslation } from 'react-i18next';

import DownloadRow from './DownloadRow';

export default function TaxDocumentRow({ taxDocument }) {
  const { t } = useTranslation('billing');
  const { id, kind, serial, reference, totalPaise } = taxDocument;
  return (
    <DownloadRow
      commandName="paperwork.getTaxDocumentLink"
      input={{ taxDocumentId: id }}
      icon={kind === 'invoice' ? 'receipt-outline' : 'arrow-undo-outline'}
      label={t(`taxDocument.kind.${kind}`)}
      description={t('taxDocument.description', { serial, reference, totalPaise })}
    />
  );
}
