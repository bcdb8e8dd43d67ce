import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CommandSheet from '../../ui/CommandSheet';
import Payee from './Payee';

/** Reserves only what it shows. `runner` is a row of `payouts.listOwed`, which may be outdated. */
export default function StartPayoutSheet({ runner, onRefused, onStarted, onClose }) {
  const { t } = useTranslation('operator');
  const [payee, setPayee] = useState(runner);
  const { runnerId, payablePaise, upiId } = payee;

  function handleError({ code, details }) {
    if (code === 'payee_changed') setPayee({ ...payee, ...details.payee });
    onRefused();
  }

  return (
    <CommandSheet
      commandName="payouts.startPayout"
      input={{ runnerId, expected: { payablePaise, upiId } }}
      title={t('payouts.start')}
      message={t('payouts.startMessage')}
      confirmTitle={t('payouts.reserve', { amountPaise: payablePaise })}
      onSuccess={onStarted}
      onError={handleError}
      onClose={onClose}
    >
      <Payee payee={payee} amountPaise={payablePaise} />
    </CommandSheet>
  );
}
