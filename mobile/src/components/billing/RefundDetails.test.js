import { render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import RefundDetails from './RefundDetails';

async function renderPendingRefund({ stuckAt }) {
  setUpTestApp();
  const refund = { state: 'pending', cause: 'cancel', amountPaise: 389_40, createdAt: 1, stuckAt };
  render(<RefundDetails refund={refund} />);
  await flushPromises();
}

test('a stuck refund reports its delay', async () => {
  await renderPendingRefund({ stuckAt: 2 });

  expect(screen.getByText(/It is delayed/)).toBeOnTheScreen();
});

test('a refund that is not stuck reports no delay', async () => {
  await renderPendingRefund({ stuckAt: null });

  expect(screen.queryByText(/It is delayed/)).toBeNull();
});
