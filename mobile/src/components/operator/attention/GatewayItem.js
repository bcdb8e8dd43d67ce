import { formatRupees } from '@dasti/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommand } from '../../../hooks/server/useCommand';
import Banner from '../../ui/Banner';
import Button from '../../ui/Button';
import Detail from '../../ui/Detail';
import ErrorBanner from '../../ui/ErrorBanner';
import Stack from '../../ui/Stack';
import WaitingItem from '../WaitingItem';
import ManualRefundActions from './ManualRefundActions';

const KINDS = {
  payments: {
    icon: 'card-outline',
    commandName: 'payments.checkPayment',
    idField: 'paymentId',
    isUnresolved: (result) => result.outcome === 'unknown',
  },
  refunds: {
    icon: 'return-down-back-outline',
    commandName: 'payments.retryRefund',
    idField: 'refundId',
    isUnresolved: (result) => result.state === 'pending',
  },
};

/** An unanswered payment or a stuck refund. Its task may no longer exist, so the fix is in the row. */
export default function GatewayItem({ kind, item }) {
  const { t } = useTranslation('operator');
  const { icon, commandName, idField, isUnresolved } = KINDS[kind];
  const command = useCommand(commandName);
  const [result, setResult] = useState(null);

  async function queryGateway() {
    setResult(await command.run({ [idField]: item.id }));
  }

  return (
    <Stack>
      <WaitingItem
        icon={icon}
        tone="warning"
        title={item.reference}
        description={formatRupees(item.amountPaise)}
        since={item.createdAt}
      />
      <Detail label={t('money.gatewayReference')} value={item.gatewayRef} />
      {!item.takenOverBy && (
        <>
          <ErrorBanner message={command.errorText} />
          {result && isUnresolved(result) && (
            <Banner tone="warning" message={t(`attention.unresolved.${kind}`)} />
          )}
          <Button
            title={t(`attention.fix.${kind}`)}
            variant="secondary"
            icon="refresh"
            compact
            loading={command.isPending}
            disabledReason={command.disabledReason}
            onPress={queryGateway}
          />
        </>
      )}
      {kind === 'refunds' && <ManualRefundActions refund={item} />}
    </Stack>
  );
}
