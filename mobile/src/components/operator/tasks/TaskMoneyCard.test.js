import { render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../../testing/flushPromises';
import { setUpTestApp } from '../../../testing/setUpTestApp';
import TaskMoneyCard from './TaskMoneyCard';

const PAYMENT = { id: 'payment-1', state: 'paid', amountPaise: 389_40, createdAt: 0 };

test('a payment appears only after the refunds and earnings have loaded', async () => {
  const connection = setUpTestApp({ user: { role: 'operator' } });
  render(<TaskMoneyCard task={{ id: 'task-1' }} />);
  await flushPromises();
  await flushPromises(() => connection.emitData('payments', [PAYMENT]));
  expect(screen.queryByText('₹389.40')).toBeNull();

  for (const path of ['refunds', 'earnings', 'adjustments']) {
    await flushPromises(() => connection.emitData(path, []));
  }

  expect(screen.getByText('₹389.40')).toBeOnTheScreen();
});
