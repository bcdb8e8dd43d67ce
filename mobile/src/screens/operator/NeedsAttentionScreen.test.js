import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { buildAttentionQueries } from '../../api/queries/operator';
import { setUpTestApp, TEST_USER } from '../../testing/setUpTestApp';
import NeedsAttentionScreen from './NeedsAttentionScreen';

const PAYMENT = { id: 'payment-1', reference: 'DS-7K3M9Q', amountPaise: 389_40, createdAt: 1 };
const MANUAL_REFUND = { ...PAYMENT, id: 'refund-1', takenOverBy: TEST_USER.id };

async function renderEmptyScreen() {
  const connection = setUpTestApp({ user: { role: 'operator' } });
  const emitData = (path, data) => act(async () => connection.emitData(path, data));
  render(<NeedsAttentionScreen />, { wrapper: NavigationContainer });
  await act(async () => {});
  for (const { path } of Object.values(buildAttentionQueries('2027-01-11')))
    await emitData(path, []);
  return emitData;
}

test('a refund that another operator took over names that operator', async () => {
  const emitData = await renderEmptyScreen();
  await emitData('refunds', [{ ...MANUAL_REFUND, takenOverBy: 'operator-2' }]);

  await emitData('users/operator-2', { fullName: 'Vikram Sethi' });

  expect(screen.getByText(/^Vikram Sethi is refunding this by hand/)).toBeOnTheScreen();
});

test('a new kind of item does not discard what is typed in an open sheet', async () => {
  const emitData = await renderEmptyScreen();
  await emitData('refunds', [MANUAL_REFUND]);
  fireEvent.press(screen.getByRole('button', { name: 'Record transfer' }));
  fireEvent.changeText(await screen.findByLabelText('Bank reference'), 'UTR42');

  await emitData('payments', [PAYMENT]);

  expect(screen.getByLabelText('Bank reference')).toHaveDisplayValue('UTR42');
});
