import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommand } from '../../../hooks/server/useCommand';
import ConfirmSheet from '../../ui/ConfirmSheet';
import Payee from './Payee';

/** Reserves only what it shows. `runner` is a row of `payouts.listOwed`, which may be outdated. */
export default function StartPayoutSheet({ runner, onRefused, onStarted, onClose }) {
  const { t } = useTranslation('operator');
  const startPayout = useCommand('payouts.startPayout');
  const [payee, setPayee] = useState(runner);
  const { runnerId, payablePaise, upiId } = payee;

  function handleError({ code, details }) {
    if (code === 'payee_changed') setPayee({ ...payee, ...details.payee });
    onRefused();
  }

  async function reserveEarnings() {
    const input = { runnerId, expected: { payablePaise, upiId } };
    if (await startPayout.run(input, { onError: handleError })) onStarted();
  }

  return (
    <ConfirmSheet
      title={t('payouts.start')}
      message={t('payouts.startMessage')}
      confirmTitle={t('payouts.reserve', { amountPaise: payablePaise })}
      command={startPayout}
      onConfirm={reserveEarnings}
      onClose={onClose}
    >
      <Payee payee={payee} amountPaise={payablePaise} />
    </ConfirmSheet>
  );
}
