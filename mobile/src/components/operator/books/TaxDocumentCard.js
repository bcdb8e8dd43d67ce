import { toIstDate } from '@dasti/domain/istDates';
import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/text/useFormatters';
import { useOpenFile } from '../../../hooks/files/useOpenFile';
import Card from '../../ui/Card';
import ErrorBanner from '../../ui/ErrorBanner';
import Icon from '../../ui/Icon';
import InfoRow from '../../ui/InfoRow';

/** Holds download state, so a recycling list must give it a `key`. */
export default function TaxDocumentCard({ taxDocument }) {
  const { t } = useTranslation('operator');
  const { formatDate } = useFormatters();
  const file = useOpenFile('paperwork.getTaxDocumentLink');
  const { id, kind, serial, reference, totalPaise, issuedAt } = taxDocument;
  return (
    <Card onPress={() => file.open({ taxDocumentId: id })} aria-busy={file.isPending}>
      <InfoRow
        label={serial}
        description={`${t(`books.documentKind.${kind}`)} · ${formatDate(toIstDate(issuedAt))}\n${reference}`}
        value={formatRupees(kind === 'invoice' ? totalPaise : -totalPaise, {
          alwaysShowPaise: true,
        })}
        trailing={<Icon name={file.isPending ? 'hourglass-outline' : 'download-outline'} />}
      />
      <ErrorBanner message={file.errorText} />
    </Card>
  );
}
