import { useState } from 'react';
import uuid from 'react-native-uuid';

import { useCommand } from '../server/useCommand';
import { useCommandQuery } from '../server/useCommandQuery';

/**
 * Pays for the draft `taskId`. `sheetPayment` is the payment whose gateway sheet is open. `result`
 * is the server's latest `{ outcome, surplusCause }`; the sheet's own outcome is never shown.
 */
export function usePayment(taskId) {
  const createPayment = useCommand('payments.createPayment');
  const [sheetPayment, setSheetPayment] = useState(null);
  const [checkInput, setCheckInput] = useState(null);
  // A query, unlike a command, waits while offline and runs on reconnection. The check is idempotent.
  const check = useCommandQuery('payments.checkPayment', checkInput);

  async function startPayment(expectedTotalPaise) {
    setCheckInput(null);
    // Not replayed after a lost reply, since that payment may have been released meanwhile. The
    // server refuses a second payment while one is being confirmed.
    const payment = await createPayment.run({ taskId, expectedTotalPaise, requestId: null });
    if (payment) setSheetPayment(payment);
  }

  function checkPayment(paymentId, sheetOutcome) {
    createPayment.reset();
    // A new `requestId` makes a new query key, so no earlier result is reused.
    setCheckInput({ paymentId, sheetOutcome, requestId: uuid.v4() });
  }

  function handleSheetResult(sheetOutcome) {
    setSheetPayment(null);
    checkPayment(sheetPayment.paymentId, sheetOutcome);
  }

  return {
    sheetPayment,
    result: check.data,
    error: createPayment.error ?? check.error,
    disabledReason: createPayment.disabledReason,
    isPaying: createPayment.isPending || sheetPayment !== null,
    isChecking: checkInput !== null && check.status === 'loading',
    startPayment,
    checkPayment,
    handleSheetResult,
  };
}
