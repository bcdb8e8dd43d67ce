import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '../../api/AppError';
import { callCommand } from '../../api/commands';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import BillingScreen from './BillingScreen';

jest.mock('../../api/commands');

async function renderBilling() {
  const connection = setUpTestApp();
  render(<BillingScreen />, { wrapper: NavigationContainer });
  await flushPromises();
  return connection;
}

async function renderWithFailedReads() {
  const error = new AppError('invalid_input');
  callCommand.mockRejectedValue(error);
  const connection = await renderBilling();
  await flushPromises(() => connection.emitError('payments', error));
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return connection;
}

test('one error is shown when both the totals and the list fail', async () => {
  await renderWithFailedReads();

  expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
});

test('the retry of the list also reloads the totals', async () => {
  const connection = await renderWithFailedReads();
  callCommand.mockResolvedValue({ paidPaise: 500_00, refundedPaise: 100_00, netPaise: 400_00 });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await flushPromises();
  await flushPromises(() => connection.emitData('payments', []));

  expect(await screen.findByText('₹400')).toBeOnTheScreen();
});

test('refreshing the list also reloads the totals', async () => {
  callCommand.mockResolvedValue({ paidPaise: 500_00, refundedPaise: 0, netPaise: 500_00 });
  const connection = await renderBilling();
  await flushPromises(() => connection.emitData('payments', []));
  await screen.findByText('₹500');
  callCommand.mockResolvedValue({ paidPaise: 500_00, refundedPaise: 100_00, netPaise: 400_00 });

  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByText('₹400')).toBeOnTheScreen();
});
