import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import Detail from '../ui/Detail';
import InfoRow from '../ui/InfoRow';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

export default function RefundDetails({ refund }) {
  const { t } = useTranslation('billing');
  const { state, cause, reference, amountPaise, refundRef, createdAt, stuckAt } = refund;
  const isComplete = state === 'succeeded';
  return (
    <Stack gap="sm">
      <InfoRow
        icon={isComplete ? 'arrow-undo' : 'hourglass-outline'}
        tone={isComplete ? 'success' : 'warning'}
        label={t(`refund.state.${state}`)}
        description={reference}
        value={formatRupees(amountPaise)}
        emphasized
      />
      <Text variant="caption" color="textSecondary">
        {t('refund.causeAndTime', { cause: t(`refund.cause.${cause}`), createdAt })}
      </Text>
      {Boolean(stuckAt) && (
        <Text variant="caption" color="warning">
          {t('refund.delayed')}
        </Text>
      )}
      <Detail label={t('refund.reference')} value={refundRef} />
    </Stack>
  );
}
