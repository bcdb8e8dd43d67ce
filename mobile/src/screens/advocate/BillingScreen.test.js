import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '../../api/AppError';
import { callCommand } from '../../api/commands';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import BillingScreen from './BillingScreen';

jest.mock('../../api/commands');

async function renderWithFailedReads() {
  const connection = setUpTestApp();
  const error = new AppError('invalid_input');
  callCommand.mockRejectedValue(error);
  render(<BillingScreen />, { wrapper: NavigationContainer });
  await flushPromises();
  await flushPromises(() => connection.emitError('payments', error));
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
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
