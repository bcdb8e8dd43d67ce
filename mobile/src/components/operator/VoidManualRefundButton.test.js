import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { setUpTestApp } from '../../testing/setUpTestApp';
import VoidManualRefundButton from './VoidManualRefundButton';

const REFUND = {
  id: 'refund-1',
  state: 'succeeded',
  amountPaise: 389_40,
  refundRef: 'UTR42',
  takenOverBy: 'operator-1',
};

test('a refund paid from the bank is voided with a reason', async () => {
  const { firebaseClient } = setUpTestApp({ user: { role: 'operator' } });
  render(<VoidManualRefundButton refund={REFUND} />);

  fireEvent.press(screen.getByRole('button', { name: 'Void transfer' }));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'The bank returned it.');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /₹389.40/ })));

  expect(firebaseClient.callFunction.mock.lastCall[1]).toMatchObject({
    command: 'payments.voidManualRefund',
    refundId: REFUND.id,
    bankReference: REFUND.refundRef,
    reason: 'The bank returned it.',
  });
});

test('a refund paid by the gateway cannot be voided', () => {
  setUpTestApp({ user: { role: 'operator' } });

  render(<VoidManualRefundButton refund={{ ...REFUND, takenOverBy: null }} />);

  expect(screen.queryByRole('button')).toBeNull();
});
