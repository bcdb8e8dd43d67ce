import { DAY_MS } from '@dasti/domain/durations';
import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { useServerNow } from '../../../hooks/time/useServerNow';
import Avatar from '../../ui/Avatar';
import Detail from '../../ui/Detail';
import InfoRow from '../../ui/InfoRow';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

const RECENT_UPI_CHANGE_MS = 7 * DAY_MS;

/** `payee` is a payout or a row of `payouts.listOwed`. */
export default function Payee({ payee, amountPaise, onPress }) {
  const { t } = useTranslation('operator');
  const now = useServerNow();
  const { runnerName, lineCount, upiId, upiIdChangedAt } = payee;
  return (
    <>
      <InfoRow
        leading={<Avatar name={runnerName} />}
        label={runnerName}
        description={t('payouts.lineCount', { count: lineCount })}
        value={formatRupees(amountPaise)}
        emphasized
        onPress={onPress}
      />
      {upiId && (
        <Stack gap="none">
          <Detail label={t('person.upiId')} value={upiId} />
          {upiIdChangedAt && (
            <Text
              variant="caption"
              color={now - upiIdChangedAt < RECENT_UPI_CHANGE_MS ? 'warning' : 'textSecondary'}
            >
              {t('payouts.upiChanged', { changedAt: upiIdChangedAt })}
            </Text>
          )}
        </Stack>
      )}
    </>
  );
}
