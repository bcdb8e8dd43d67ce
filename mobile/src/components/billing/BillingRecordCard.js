import { formatRupees } from '@dasti/domain/money';
import { useNavigation } from '@react-navigation/native';

import { useFormatters } from '../../hooks/text/useFormatters';
import CaseTitleText from '../task/CaseTitleText';
import Card from '../ui/Card';
import InfoRow from '../ui/InfoRow';
import RefundDetails from './RefundDetails';
import TaxDocumentRow from './TaxDocumentRow';

/** A row of the Billing list. `record` is a document of `collectionName`. */
export default function BillingRecordCard({ collectionName, record }) {
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();

  if (collectionName === 'taxDocuments') {
    // FlashList reuses rows, and the key resets the download state when it does.
    return (
      <Card>
        <CaseTitleText taskId={record.taskId} />
        <TaxDocumentRow key={record.id} taxDocument={record} />
      </Card>
    );
  }
  return (
    <Card onPress={() => navigation.navigate('TaskDetail', { taskId: record.taskId })}>
      <CaseTitleText taskId={record.taskId} />
      {collectionName === 'refunds' ? (
        <RefundDetails refund={record} />
      ) : (
        <InfoRow
          icon="card-outline"
          label={record.reference}
          description={formatInstant(record.paidAt)}
          value={formatRupees(record.amountPaise)}
          emphasized
        />
      )}
    </Card>
  );
}
