import { PAYMENT_CONFIRMATION_TIMEOUT_MS } from '@dasti/domain/limits';
import { isPaymentConfirming } from '@dasti/domain/taskGuards';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** The state of the draft's latest payment. `payment` is a usePayment result. */
export default function PaymentStatusBanner({ task, payment }) {
  const { t } = useTranslation('payment');
  const { formatTime } = useFormatters();
  const { now } = useTaskActions(task);
  const { pendingPayment } = task;
  const { result, isPaying, isChecking, disabledReason, checkPayment } = payment;
  if (isPaying) return null;

  if (result?.outcome === 'failed') {
    return <Banner tone="danger" title={t('failed.title')} message={t('failed.message')} />;
  }
  if (result?.surplusCause) {
    return <Banner tone="warning" title={t('surplus.title')} message={t('surplus.message')} />;
  }
  if (!pendingPayment) return null;
  if (!isPaymentConfirming(task, now)) {
    return (
      <Banner tone="warning" title={t('unanswered.title')} message={t('unanswered.message')} />
    );
  }

  const retryTime = formatTime(pendingPayment.startedAt + PAYMENT_CONFIRMATION_TIMEOUT_MS);
  return (
    <Banner
      icon="hourglass"
      title={t('confirming.title')}
      message={t('confirming.message', { retryTime })}
    >
      {!disabledReason && (
        <Stack gap="xs">
          <Button
            title={t('confirming.checkAgain')}
            variant="secondary"
            compact
            loading={isChecking}
            onPress={() => checkPayment(pendingPayment.id, 'unknown')}
          />
          {/* The server releases the draft only if the gateway, too, reports no attempt. */}
          <Button
            title={t('confirming.notPaid')}
            variant="ghost"
            compact
            onPress={() => checkPayment(pendingPayment.id, 'failed')}
          />
        </Stack>
      )}
      {result?.outcome === 'unknown' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('confirming.noAnswer')}
        </Text>
      )}
    </Banner>
  );
}
