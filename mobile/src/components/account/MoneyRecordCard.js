import { formatInstant } from '@dasti/domain/dateFormat';
import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';
import { MONEY_STATE_APPEARANCES } from '../payment/moneyStateAppearances';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Text from '../ui/Text';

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
        <Chip
          label={t(`money.states.${record.state}`)}
          {...MONEY_STATE_APPEARANCES[record.state]}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
