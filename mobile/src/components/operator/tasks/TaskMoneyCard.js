import { formatRupees } from '@dasti/domain/money';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { buildTaskRecordsQuery } from '../../../api/queries/operator';
import { useFormatters } from '../../../hooks/text/useFormatters';
import { useLiveList } from '../../../hooks/server/useLiveList';
import { MONEY_STATE_APPEARANCES } from '../../payment/moneyStateAppearances';
import Card from '../../ui/Card';
import Divider from '../../ui/Divider';
import InfoRow from '../../ui/InfoRow';
import LoadError from '../../ui/LoadError';
import Skeleton from '../../ui/Skeleton';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';
import VoidManualRefundButton from '../VoidManualRefundButton';

function getEarningState({ state, isHeld, payoutId }) {
  if (state === 'paid') return 'paid';
  if (payoutId) return 'reserved';
  return isHeld ? 'held' : 'pending';
}

function getRefundState({ state, stuckAt, takenOverBy }) {
  if (!stuckAt) return state;
  return takenOverBy ? 'takenOver' : 'stuck';
}

export default function TaskMoneyCard({ task }) {
  const { t } = useTranslation('operator');
  const { formatInstant } = useFormatters();
  const payments = useLiveList(buildTaskRecordsQuery('payments', task.id));
  const refunds = useLiveList(buildTaskRecordsQuery('refunds', task.id));
  const earnings = useLiveList(buildTaskRecordsQuery('earnings', task.id));
  const adjustments = useLiveList(buildTaskRecordsQuery('adjustments', task.id));
  const lists = [payments, refunds, earnings, adjustments];
  const failedList = lists.find((list) => list.error);
  if (failedList)
    return <LoadError error={failedList.error} onRetry={failedList.refresh} compact />;
  if (lists.some((list) => list.status === 'loading')) return <Skeleton count={1} />;
  if (payments.items.length === 0) return null;

  const quote = payments.items.find(({ id }) => id === task.paymentId)?.quote;
  const movements = [
    ...payments.items.map((record) => ({
      record,
      icon: 'card-outline',
      tone: MONEY_STATE_APPEARANCES[record.state].tone,
      label: t('money.payment'),
      stateText: t(`money.paymentState.${record.state}`),
      externalReference: record.gatewayRef,
    })),
    ...[...earnings.items, ...adjustments.items].map((record) => ({
      record,
      icon: 'wallet-outline',
      tone: record.state === 'paid' ? 'success' : 'brand',
      label: t(`money.earningKind.${record.kind ?? 'earning'}`),
      stateText: t(`money.earningState.${getEarningState(record)}`),
      externalReference: record.bankReference,
    })),
    ...refunds.items.map((record) => ({
      record,
      icon: 'return-down-back-outline',
      tone: record.state === 'pending' ? 'warning' : 'info',
      label: t('money.refund'),
      stateText: t(`money.refundState.${getRefundState(record)}`),
      externalReference: record.refundRef,
      action: <VoidManualRefundButton refund={record} />,
    })),
  ].sort((left, right) => left.record.createdAt - right.record.createdAt);

  return (
    <Card title={t('money.title')} role="group" aria-label={t('money.title')}>
      {quote && (
        <Stack gap="xs">
          {quote.lines.map(({ code, amountPaise }) => (
            <InfoRow
              key={code}
              label={t(`terms:feeLine.${code}`)}
              value={formatRupees(amountPaise)}
            />
          ))}
          <InfoRow label={t('books.figure.gstPaise')} value={formatRupees(quote.gstPaise)} />
        </Stack>
      )}
      {movements.map(({ record, stateText, externalReference, action, ...rowProps }, index) => (
        <Fragment key={`${rowProps.icon}/${record.id}`}>
          {(Boolean(quote) || index > 0) && <Divider />}
          <Stack gap="xs">
            <InfoRow
              {...rowProps}
              description={stateText}
              value={formatRupees(record.amountPaise)}
            />
            <Text variant="caption" color="textSecondary" selectable>
              {[formatInstant(record.createdAt), externalReference].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          {action}
        </Fragment>
      ))}
    </Card>
  );
}
