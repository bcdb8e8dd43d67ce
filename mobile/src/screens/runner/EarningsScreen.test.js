import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import { callCommand } from '../../api/commands';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import EarningsScreen from './EarningsScreen';

jest.mock('../../api/commands');

const SUMMARY = { month: '2027-01', earnedPaise: 0, pendingPaise: 0, paidPaise: 0, months: [] };
const CONFIRMED_AT = Date.parse('2027-01-13T10:00:00+05:30');
const SHARED_FIELDS = {
  id: 'task-1',
  reference: 'DS-7K3M9Q',
  service: 'CC',
  payoutPaise: 200_00,
  courtFeePaise: 0,
};
const SUBMITTED_TASK = {
  ...SHARED_FIELDS,
  status: 'submitted',
  receiptId: 'receipt-1',
  autoConfirmAt: CONFIRMED_AT,
};
const EARNING = {
  ...SHARED_FIELDS,
  taskId: 'task-1',
  amountPaise: 200_00,
  state: 'pending',
  createdAt: CONFIRMED_AT,
};

async function renderEarnings({ assignedTasks, earnings }) {
  const connection = setUpTestApp({ user: { role: 'runner' } });
  callCommand.mockResolvedValue(SUMMARY);
  render(<EarningsScreen route={{}} />, { wrapper: NavigationContainer });
  await flushPromises();
  await flushPromises(() => {
    connection.emitData('taskDetails', assignedTasks);
    connection.emitData('earnings', earnings);
  });
}

test('an earning replaces the awaiting amount before the list of tasks is updated', async () => {
  await renderEarnings({ assignedTasks: [SUBMITTED_TASK], earnings: [EARNING] });

  expect(screen.getByRole('button', { name: /DS-7K3M9Q/ })).toHaveTextContent(/Pending/);
});

test("another task's earning leaves the awaiting amount listed", async () => {
  const otherEarning = { ...EARNING, id: 'task-2', taskId: 'task-2', reference: 'DS-4W8X2B' };
  await renderEarnings({ assignedTasks: [SUBMITTED_TASK], earnings: [otherEarning] });

  expect(screen.getByRole('button', { name: /DS-7K3M9Q/ })).toHaveTextContent(
    /Awaiting confirmation/,
  );
});
