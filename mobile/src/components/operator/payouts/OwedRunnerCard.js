import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Chip from '../../ui/Chip';
import Payee from './Payee';

function getBlockerKey({ upiId, payablePaise }) {
  if (!upiId) return 'payouts.noUpiId';
  return payablePaise > 0 ? null : 'payouts.nothingPayable';
}

export default function OwedRunnerCard({ runner, onStart }) {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  const blockerKey = getBlockerKey(runner);
  return (
    <Card role="group" aria-label={runner.runnerName}>
      <Payee
        payee={runner}
        amountPaise={runner.payablePaise}
        onPress={() => navigation.navigate('Person', { userId: runner.runnerId })}
      />
      {runner.isSuspended && <Chip tone="danger" icon="ban" label={t('accountState.suspended')} />}
      {runner.heldPaise !== 0 && (
        <Chip
          tone="warning"
          icon="flag"
          label={t('payouts.held', { amountPaise: runner.heldPaise })}
        />
      )}
      <Button
        title={t('payouts.start')}
        variant="secondary"
        compact
        disabledReason={blockerKey && t(blockerKey)}
        onPress={() => onStart(runner)}
      />
    </Card>
  );
}
