import { formatInstant } from '@dasti/domain/dateFormat';
import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Text from '../ui/Text';

const STATE_TONES = {
  created: 'warning',
  pending: 'warning',
  started: 'warning',
  paid: 'success',
  succeeded: 'success',
  refunded: 'info',
  released: 'neutral',
  failed: 'danger',
};

/** A payment, refund, earning, adjustment or payout. */
export default function MoneyRecordCard({ record }) {
  const { t, i18n } = useTranslation('account');
  const details = [
    record.reference,
    formatInstant(record.createdAt, i18n.language),
    record.bankReference ?? record.refundRef,
  ];

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="heading">{formatRupees(record.amountPaise)}</Text>
        <Chip label={t(`money.states.${record.state}`)} tone={STATE_TONES[record.state]} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
